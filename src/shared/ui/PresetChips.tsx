import type {ReactNode} from 'react';
import {Chip} from './Chip';
import {Row} from './Row';

export type Preset<Value = string> = {label: string; value: Value};

type PresetChipsProps<Value> = {
  presets?: Preset<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A wrapping single choice. */
export const PresetChips = <Value,>({
  presets,
  value,
  onChange,
}: PresetChipsProps<Value>): ReactNode =>
  presets && (
    <Row wraps>
      {presets.map(preset => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={preset.value === value}
          onPress={() => onChange(preset.value)}
        />
      ))}
    </Row>
  );
