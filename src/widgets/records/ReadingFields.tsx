import type {ReactNode} from 'react';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {suggestReadings} from '../../features/records/labReadings';
import type {ReadingFormValues} from '../../features/records/recordSchemas';
import type {LabReading} from '../../shared/api/types';
import {spacing} from '../../shared/theme';
import {
  Card,
  DateField,
  Field,
  FormTextField,
  PresetChips,
} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';

// The decimal keypad of iOS has no minus sign.
const SIGNED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type ReadingFieldsProps = {
  data: MemberData;
  form: UseFormReturn<ReadingFormValues>;
};

export const ReadingFields = ({
  data,
  form: {control, setValue},
}: ReadingFieldsProps): ReactNode => {
  const {t} = useTranslation('records');
  const {today} = useMemberTime(data.member);
  const takenOn = useController({control, name: 'takenOn'}).field;
  const [typedLabel, typedUnit] = useWatch({control, name: ['label', 'unit']});
  const suggestions = suggestReadings(data, typedLabel).filter(
    ({label, unit}) => label !== typedLabel || unit !== typedUnit,
  );

  const applySuggestion = ({label, unit}: LabReading) => {
    setValue('label', label, {shouldDirty: true, shouldValidate: true});
    setValue('unit', unit, {shouldDirty: true});
  };

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="label"
        label={t('readings.label')}
        hint={t('readings.labelHint')}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Field label={t('readings.usedBefore')}>
          <PresetChips
            presets={suggestions.map(value => ({label: value.label, value}))}
            value={null}
            onChange={applySuggestion}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="value"
        label={t('readings.value')}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('readings.unit')}
        hint={t('readings.unitHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateField
        label={t('readings.date')}
        today={today}
        value={takenOn.value}
        onChange={takenOn.onChange}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.card}});
