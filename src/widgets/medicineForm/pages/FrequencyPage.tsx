import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SelectionMark} from '../../../shared/ui';
import {DailyPresets} from '../fields/DailyPresets';
import {FrequencyRow} from '../fields/FrequencyRow';
import type {FormPageProps} from '../formPageProps';
import {OTHER_FREQUENCIES} from './OtherFrequencyPage';

export const FrequencyPage = (props: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const otherFrequency = OTHER_FREQUENCIES.find(
    ({frequency}) => frequency === props.values.frequency,
  )?.frequency;
  return (
    <>
      <DailyPresets {...props} />
      <ListCard>
        <FrequencyRow frequency="weekdays" icon={CalendarDays} {...props} />
        <FrequencyRow frequency="everyNDays" icon={Repeat} {...props} />
        <FrequencyRow frequency="asNeeded" icon={HandHeart} {...props} />
        <ListRow
          icon={Ellipsis}
          title={t('frequency.other')}
          subtitle={otherFrequency && t(`frequency.${otherFrequency}`)}
          trailing={otherFrequency && <SelectionMark isSelected />}
          onPress={() => props.openPage('otherFrequency')}
        />
      </ListCard>
    </>
  );
};
