import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUses24HourClock} from '../store/deviceSlice';
import {useAppSelector} from '../store/hooks';
import {
  addMinutes,
  parseTimeInput,
  splitTimeOfDay,
  type TimeInput,
  type TimeOfDay,
} from '../time';
import {Field, type FieldProps} from './Field';
import {Input} from './Input';
import {PresetChips, type Preset} from './PresetChips';
import {SegmentedControl} from './SegmentedControl';
import {Stepper} from './Stepper';
import {Text} from './Text';

type TimeFieldProps = FieldProps & {
  /** Null while the typed time is invalid, which must block saving. */
  value: TimeOfDay | null;
  onChange: (value: TimeOfDay | null) => void;
  presets?: Preset[];
};

const STEP_MINUTES = 30;
const DEFAULT_TIME = '08:00';

const createTimeInput = (
  timeOfDay: TimeOfDay,
  uses24HourClock: boolean,
): TimeInput => {
  const {hour} = splitTimeOfDay(timeOfDay);
  const minute = timeOfDay.slice(3);
  return uses24HourClock
    ? {hour: timeOfDay.slice(0, 2), minute, meridiem: null}
    : {
        hour: String(hour % 12 || 12),
        minute,
        meridiem: hour < 12 ? 'am' : 'pm',
      };
};

export const TimeField = ({
  label,
  hint,
  error,
  value,
  onChange,
  presets,
}: TimeFieldProps): ReactNode => {
  const {t} = useTranslation();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const [typedInput, setTypedInput] = useState<TimeInput | null>(null);
  const formattedInput = createTimeInput(
    value ?? DEFAULT_TIME,
    uses24HourClock,
  );
  // Typed text stays as typed for as long as it stands for the current value.
  const input =
    typedInput && parseTimeInput(typedInput) === value
      ? typedInput
      : formattedInput;
  const normalizedInput = value ? formattedInput : input;

  const changeInput = (nextInput: TimeInput) => {
    setTypedInput(nextInput);
    onChange(parseTimeInput(nextInput));
  };

  const renderPart = (part: 'hour' | 'minute') => (
    <Input
      isNumber
      label={t(`time.${part}`, {label})}
      inputMode="numeric"
      isInvalid={!value}
      value={input[part]}
      onChangeText={text => changeInput({...input, [part]: text})}
    />
  );

  return (
    <Field label={label} hint={hint} error={value ? error : t('time.invalid')}>
      <Stepper
        decreaseLabel={t('time.earlier', {label})}
        increaseLabel={t('time.later', {label})}
        onStep={direction =>
          onChange(addMinutes(value ?? DEFAULT_TIME, direction * STEP_MINUTES))
        }
      >
        {renderPart('hour')}
        <Text aria-hidden variant="heading">
          :
        </Text>
        {renderPart('minute')}
      </Stepper>
      {normalizedInput.meridiem && (
        <SegmentedControl
          options={[
            {value: 'am', label: t('time.am')},
            {value: 'pm', label: t('time.pm')},
          ]}
          value={normalizedInput.meridiem}
          onChange={meridiem => changeInput({...normalizedInput, meridiem})}
        />
      )}
      <PresetChips presets={presets} value={value} onChange={onChange} />
    </Field>
  );
};
