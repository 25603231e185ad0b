import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  applyHourlyInterval,
  INTERVAL_HOURS_OPTIONS,
} from '../../../features/medicineForm/frequencyChoices';
import {formatList} from '../../../features/medicines/describeSchedule';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {Card, Chip, Field, Text, TimeField} from '../../../shared/ui';
import {ChipGrid} from '../fields/ChipGrid';
import {FormField} from '../fields/FormField';
import type {FormPageProps} from '../formPageProps';

export const EveryNHoursPage = ({
  values,
  setValues,
}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {formatTime} = useDateTimeFormatter();
  const {intervalHours, firstDoseTime, doseTimes} = values;
  const times = compact(doseTimes.map(doseTime => doseTime.timeOfDay));
  return (
    <>
      <Card>
        <FormField name="intervalHours">
          {({error}) => (
            <Field label={t('days.intervalHours')} error={error}>
              <ChipGrid>
                {INTERVAL_HOURS_OPTIONS.map(count => (
                  <Chip
                    key={count}
                    label={t('days.hours', {count})}
                    isSelected={count === intervalHours}
                    onPress={() =>
                      setValues(applyHourlyInterval(count, firstDoseTime))
                    }
                  />
                ))}
              </ChipGrid>
            </Field>
          )}
        </FormField>
      </Card>
      <Card>
        <FormField name="firstDoseTime">
          {({value}) => (
            <TimeField
              label={t('days.firstDoseTime')}
              value={value}
              onChange={timeOfDay =>
                setValues(applyHourlyInterval(intervalHours, timeOfDay))
              }
            />
          )}
        </FormField>
        {intervalHours !== null && firstDoseTime !== null && (
          <Text color="textSecondary">
            {t('days.intervalTimes', {
              times: formatList(times.map(formatTime)),
            })}
          </Text>
        )}
      </Card>
    </>
  );
};
