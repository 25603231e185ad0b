import Clock3 from 'lucide-react-native/icons/clock-3';
import Clock4 from 'lucide-react-native/icons/clock-4';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type {ReactNode} from 'react';
import {describeDailyDoseCount} from '../../../features/medicineForm/describeValues';
import {applyDailyPreset} from '../../../features/medicineForm/frequencyChoices';
import {ChoiceCard, ChoiceGrid, FieldError} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';
import {FormField} from './FormField';

const PRESETS = [
  {doseCount: 1, icon: Sunrise},
  {doseCount: 2, icon: SunMoon},
  {doseCount: 3, icon: Clock3},
  {doseCount: 4, icon: Clock4},
] as const;

export const DailyPresets = ({values, setValues}: FormPageProps): ReactNode => (
  <FormField name="frequency">
    {({value, error}) => (
      <>
        <FieldError message={error} />
        <ChoiceGrid>
          {PRESETS.map(({doseCount, icon}) => (
            <ChoiceCard
              key={doseCount}
              label={describeDailyDoseCount(doseCount)}
              icon={icon}
              isSelected={
                value === 'daily' && values.doseTimes.length === doseCount
              }
              onPress={() => setValues(applyDailyPreset(values, doseCount))}
            />
          ))}
        </ChoiceGrid>
      </>
    )}
  </FormField>
);
