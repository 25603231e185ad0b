import {yupResolver} from '@hookform/resolvers/yup';
import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {deleteReading, saveReading} from '../../features/records/labReadings';
import {
  formatReading,
  formatReadingValue,
} from '../../features/records/readingValue';
import {
  readingSchema,
  type ReadingFormValues,
} from '../../features/records/recordSchemas';
import type {LabReading, MedicalRecord} from '../../shared/api/types';
import {
  BackBar,
  Button,
  Screen,
  ScreenTitle,
  useSaveAndGoBack,
} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';
import {DeleteButton} from './DeleteButton';
import {ReadingFields} from './ReadingFields';

type ReadingFormProps = {
  data: MemberData;
  record: MedicalRecord;
  /** Undefined for a new reading. */
  reading: LabReading | undefined;
};

export const ReadingForm = ({
  data,
  record,
  reading,
}: ReadingFormProps): ReactNode => {
  const {t} = useTranslation('records');
  const memberId = data.member.id;
  const {forLabel, saveLabel} = useMemberLabels(data.member);
  const [initialReading] = useState(reading);
  const form = useForm<ReadingFormValues>({
    resolver: yupResolver(readingSchema),
    defaultValues: {
      label: reading?.label ?? '',
      value: reading ? formatReadingValue(reading.value) : '',
      unit: reading?.unit ?? '',
      takenOn: reading?.takenOn ?? record.recordDate,
    },
  });
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(form.formState.isDirty);

  const submitForm = form.handleSubmit(values =>
    saveAndGoBack(
      saveReading({memberId, recordId: record.id, values, initialReading}),
      t('readings.saved'),
    ),
  );

  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={Check}
          label={saveLabel}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <ScreenTitle
        overline={record.title}
        title={t(reading ? 'readings.editTitle' : 'readings.add')}
        subtitle={forLabel}
      />
      <ReadingFields data={data} form={form} />
      {reading && (
        <DeleteButton
          label={t('readings.delete')}
          confirmationTitle={t('readings.deleteTitle')}
          confirmationMessage={`${reading.label}, ${formatReading(reading)}`}
          onDelete={() =>
            saveAndGoBack(
              deleteReading(memberId, reading.id),
              t('readings.deleted'),
            )
          }
        />
      )}
    </Screen>
  );
};
