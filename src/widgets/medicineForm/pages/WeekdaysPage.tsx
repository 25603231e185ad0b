import {xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatWeekday} from '../../../features/medicines/describeSchedule';
import {ISO_WEEKDAYS} from '../../../features/medicineForm/formValues';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {Card, Chip, Field} from '../../../shared/ui';
import {ChipGrid} from '../fields/ChipGrid';
import {FormField} from '../fields/FormField';
import type {FormPageProps} from '../formPageProps';

export const WeekdaysPage = ({values}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  const isWeekly = values.frequency === 'weekly';
  return (
    <Card>
      <FormField name="weekdays">
        {({value, onChange, error}) => (
          <Field
            label={t(isWeekly ? 'days.weekly' : 'days.weekdays')}
            error={error}
          >
            <ChipGrid>
              {ISO_WEEKDAYS.map(weekday => (
                <Chip
                  key={weekday}
                  role={isWeekly ? 'radio' : 'checkbox'}
                  label={formatWeekday(weekday, formatter)}
                  isSelected={value.includes(weekday)}
                  onPress={() =>
                    onChange(isWeekly ? [weekday] : xor(value, [weekday]))
                  }
                />
              ))}
            </ChipGrid>
          </Field>
        )}
      </FormField>
    </Card>
  );
};
