import Calendar from 'lucide-react-native/icons/calendar';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  applyCourse,
  applyTaper,
} from '../../../features/medicineForm/frequencyChoices';
import {ListCard, ListRow} from '../../../shared/ui';
import {FrequencyRow} from '../fields/FrequencyRow';
import type {FormPageProps} from '../formPageProps';

export const OTHER_FREQUENCIES = [
  {frequency: 'weekly', icon: Calendar},
  {frequency: 'everyNHours', icon: Timer},
  {frequency: 'monthly', icon: Calendar1},
  {frequency: 'cyclic', icon: CalendarSync},
] as const;

export const OtherFrequencyPage = (props: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {values, setValues, openPage} = props;
  return (
    <ListCard>
      {OTHER_FREQUENCIES.map(option => (
        <FrequencyRow key={option.frequency} {...option} {...props} />
      ))}
      <ListRow
        icon={ChartNoAxesColumnDecreasing}
        title={t('frequency.taper')}
        onPress={() => {
          setValues(applyTaper(values));
          openPage('taper');
        }}
      />
      <ListRow
        icon={CalendarCheck}
        title={t('frequency.course')}
        onPress={() => {
          setValues(applyCourse(values));
          openPage('course');
        }}
      />
    </ListCard>
  );
};
