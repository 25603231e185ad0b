import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  createAdditionalDoseTime,
  MAX_DOSE_TIME_COUNT,
} from '../../../features/medicineForm/frequencyChoices';
import type {MedicineFormValues} from '../../../features/medicineForm/formValues';
import {selectDeviceTimeZone} from '../../../shared/store/deviceSlice';
import {useAppSelector} from '../../../shared/store/hooks';
import {getTimeZoneCity} from '../../../shared/time';
import {Button, Card, DividedList, Field} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';
import {DoseTimeRow} from './DoseTimeRow';
import {FormField} from './FormField';

export const DoseTimesCard = ({data, values}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {fields, append, remove} = useFieldArray<
    MedicineFormValues,
    'doseTimes'
  >({name: 'doseTimes'});
  const [addedDoseTimeId, setAddedDoseTimeId] = useState<string | null>(null);
  const {timeZone} = data.member;
  const zoneHint =
    useAppSelector(selectDeviceTimeZone) === timeZone
      ? undefined
      : t('times.zoneHint', {city: getTimeZoneCity(timeZone)});

  const addDoseTime = () => {
    const doseTime = createAdditionalDoseTime(values.doseTimes);
    setAddedDoseTimeId(doseTime.doseTimeId);
    append(doseTime, {shouldFocus: false});
  };

  const rows = fields.map((field, index) => (
    <FormField key={field.id} name={`doseTimes.${index}.timeOfDay`}>
      {controlProps => (
        <DoseTimeRow
          timeNumber={index + 1}
          isInitiallyExpanded={field.doseTimeId === addedDoseTimeId}
          onRemove={() => remove(index)}
          {...controlProps}
        />
      )}
    </FormField>
  ));

  return (
    <Card>
      <FormField name="doseTimes">
        {({error}) => (
          <Field label={t('times.label')} hint={zoneHint} error={error}>
            <DividedList>{rows}</DividedList>
          </Field>
        )}
      </FormField>
      {fields.length < MAX_DOSE_TIME_COUNT && (
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('times.add')}
          onPress={addDoseTime}
        />
      )}
    </Card>
  );
};
