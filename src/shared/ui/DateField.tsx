import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectIsMonthFirst} from '../store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../store/hooks';
import {colors, radii, sizes, spacing} from '../theme';
import {
  addDays,
  parseDateInput,
  splitLocalDate,
  type DateInput,
  type LocalDate,
} from '../time';
import {Field, type FieldProps} from './Field';
import {Input} from './Input';
import {PresetChips, type Preset} from './PresetChips';
import {Row} from './Row';
import {Stepper} from './Stepper';
import {Text} from './Text';
import {Touchable} from './Touchable';

type DateFieldProps = FieldProps & {
  /** Null while the typed date is invalid, which must block saving. */
  value: LocalDate | null;
  onChange: (value: LocalDate | null) => void;
  today: LocalDate;
  presets?: Preset[];
};

const DAY_FIRST_PARTS = ['day', 'month', 'year'] as const;
const MONTH_FIRST_PARTS = ['month', 'day', 'year'] as const;

const createDateInput = (localDate: LocalDate): DateInput => {
  const {year, month, day} = splitLocalDate(localDate);
  return {year: String(year), month: String(month), day: String(day)};
};

export const DateField = ({
  label,
  hint,
  error,
  value,
  onChange,
  today,
  presets,
}: DateFieldProps): ReactNode => {
  const {t} = useTranslation();
  const {formatDate} = useDateTimeFormatter();
  const parts = useAppSelector(selectIsMonthFirst)
    ? MONTH_FIRST_PARTS
    : DAY_FIRST_PARTS;
  const [typedInput, setTypedInput] = useState<DateInput | null>(null);
  const dateText = value ? formatDate(value, 'shortWithYear') : '—';

  const selectDate = (localDate: LocalDate) => {
    setTypedInput(null);
    onChange(localDate);
  };

  const changeInput = (input: DateInput) => {
    setTypedInput(input);
    onChange(parseDateInput(input));
  };

  return (
    <Field label={label} hint={hint} error={value ? error : t('date.invalid')}>
      <PresetChips presets={presets} value={value} onChange={selectDate} />
      <Stepper
        decreaseLabel={t('date.earlier', {label})}
        increaseLabel={t('date.later', {label})}
        onStep={direction => selectDate(addDays(value ?? today, direction))}
      >
        <Touchable
          label={`${label}: ${dateText}. ${t('date.type')}`}
          onPress={() =>
            changeInput(typedInput ?? createDateInput(value ?? today))
          }
          style={styles.date}
        >
          <Text variant="itemTitle" align="center">
            {dateText}
          </Text>
          <Text color="accentText" align="center">
            {t('date.type')}
          </Text>
        </Touchable>
      </Stepper>
      {typedInput && (
        <Row>
          {parts.map(part => (
            <View
              key={part}
              style={part === 'year' ? styles.yearPart : styles.part}
            >
              <Text color="textSecondary">{t(`date.${part}`)}</Text>
              <Row>
                <Input
                  isNumber
                  label={`${label}: ${t(`date.${part}`)}`}
                  inputMode="numeric"
                  value={typedInput[part]}
                  onChangeText={text =>
                    changeInput({...typedInput, [part]: text})
                  }
                />
              </Row>
            </View>
          ))}
        </Row>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  date: {
    flex: 1,
    padding: spacing.tiny,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  part: {flex: 2},
  yearPart: {flex: 3},
});
