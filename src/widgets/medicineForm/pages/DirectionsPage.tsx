import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MedicineFormValues} from '../../../features/medicineForm/formValues';
import {Card, FormTextField} from '../../../shared/ui';

export const DirectionsPage = (): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {control} = useFormContext<MedicineFormValues>();
  return (
    <Card>
      <FormTextField
        multiline
        control={control}
        name="instructions"
        label={t('directions.label')}
        hint={t('directions.hint')}
        autoCapitalize="none"
      />
    </Card>
  );
};
