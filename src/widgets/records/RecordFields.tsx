import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RECORD_TYPES} from '../../features/records/recordQueries';
import type {RecordFormValues} from '../../features/records/recordSchemas';
import {spacing} from '../../shared/theme';
import {addDays, type LocalDate} from '../../shared/time';
import {
  Card,
  DateField,
  Field,
  FormTextField,
  PresetChips,
  SectionTitle,
} from '../../shared/ui';

type RecordFieldsProps = {control: Control<RecordFormValues>; today: LocalDate};

export const RecordFields = ({
  control,
  today,
}: RecordFieldsProps): ReactNode => {
  const {t} = useTranslation(['records', 'common']);
  const type = useController({control, name: 'type'});
  const recordDate = useController({control, name: 'recordDate'}).field;
  return (
    <>
      <SectionTitle title={t('form.about')} />
      <Card style={styles.card}>
        <Field label={t('form.type')} error={type.fieldState.error?.message}>
          <PresetChips
            presets={RECORD_TYPES.map(value => ({
              label: t(`types.${value}`),
              value,
            }))}
            value={type.field.value}
            onChange={type.field.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          hint={t('form.titleHint')}
        />
        <DateField
          label={t('form.date')}
          today={today}
          presets={[
            {label: t('common:date.today'), value: today},
            {label: t('common:date.yesterday'), value: addDays(today, -1)},
          ]}
          value={recordDate.value}
          onChange={recordDate.onChange}
        />
      </Card>
      <SectionTitle title={t('form.optionalDetails')} />
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="doctorName"
          label={t('fields.doctorName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="facility"
          label={t('fields.facility')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('fields.notes')}
          multiline
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.card}});
