import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listScheduledSlots} from '../../features/doses/slots';
import type {MemberData} from '../../features/entities/memberData';
import {Button, EmptyState} from '../../shared/ui';
import {SlotList} from './SlotList';
import {useMemberTime} from './useMemberTime';

type TodayListProps = {
  data: MemberData;
  header: ReactNode;
  onShowUpcoming: () => void;
};

export const TodayList = ({
  data,
  header,
  onShowUpcoming,
}: TodayListProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {now, today} = useMemberTime(data.member);
  const slots = useMemo(
    () => listScheduledSlots(data, {startDate: today, endDate: today}, now),
    [data, today, now],
  );
  return (
    <SlotList
      member={data.member}
      slots={slots}
      header={header}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          color="mint"
          title={t('list.todayEmptyTitle')}
          message={t('list.todayEmptyMessage')}
        >
          <Button label={t('list.seeUpcoming')} onPress={onShowUpcoming} />
        </EmptyState>
      }
    />
  );
};
