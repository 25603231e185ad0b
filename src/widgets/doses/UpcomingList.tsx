import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listUpcomingSlots} from '../../features/doses/slots';
import type {MemberData} from '../../features/entities/memberData';
import {Button, EmptyState} from '../../shared/ui';
import {SlotList} from './SlotList';
import {useMemberTime} from './useMemberTime';

type UpcomingListProps = {data: MemberData; header: ReactNode};

export const UpcomingList = ({data, header}: UpcomingListProps): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const {now} = useMemberTime(data.member);
  const slots = useMemo(() => listUpcomingSlots(data, now), [data, now]);
  return (
    <SlotList
      member={data.member}
      slots={slots}
      header={header}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          color="sky"
          title={t('list.upcomingEmptyTitle')}
          message={t('list.upcomingEmptyMessage')}
        >
          <Button
            label={t('list.seeMedicines')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Medicines'})}
          />
        </EmptyState>
      }
    />
  );
};
