import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../shared/time';
import {Card, DateField} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';
import {FormField} from './FormField';

export const StartDateField = ({today}: FormPageProps): ReactNode => {
  const {t} = useTranslation(['medicineForm', 'common']);
  const presets = [
    {label: t('common:date.today'), value: today},
    {label: t('common:date.tomorrow'), value: addDays(today, 1)},
  ];
  return (
    <Card>
      <FormField name="startDate">
        {controlProps => (
          <DateField
            label={t('start.date')}
            today={today}
            presets={presets}
            {...controlProps}
          />
        )}
      </FormField>
    </Card>
  );
};
