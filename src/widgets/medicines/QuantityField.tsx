import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  convertFromThousandths,
  convertToThousandths,
  formatQuantityInput,
  parseQuantity,
} from '../../features/medicines/quantity';
import {
  Field,
  Input,
  PresetChips,
  Stepper,
  type FieldProps,
  type Preset,
} from '../../shared/ui';

type QuantityFieldProps = FieldProps & {
  /** The text as typed. The form reads it with `parseQuantity`. */
  value: string;
  onChange: (value: string) => void;
  step?: number;
  /** The lowest value that the minus button reaches. */
  min?: number;
  presets?: Preset[];
};

export const QuantityField = ({
  label,
  hint,
  error,
  value,
  onChange,
  step = 1,
  min = 0,
  presets,
}: QuantityFieldProps): ReactNode => {
  const {t} = useTranslation();

  const stepQuantity = (direction: number) => {
    const thousandths = convertToThousandths(
      (parseQuantity(value) ?? 0) + direction * step,
    );
    onChange(
      formatQuantityInput(Math.max(min, convertFromThousandths(thousandths))),
    );
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <Stepper
        decreaseLabel={t('stepper.decrease', {label})}
        increaseLabel={t('stepper.increase', {label})}
        onStep={stepQuantity}
      >
        <Input
          isNumber
          label={label}
          inputMode="decimal"
          isInvalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
        />
      </Stepper>
      <PresetChips presets={presets} value={value} onChange={onChange} />
    </Field>
  );
};
