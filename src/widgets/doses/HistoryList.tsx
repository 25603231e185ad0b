import ListChecks from 'lucide-react-native/icons/list-checks';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateAdherence} from '../../features/doses/calculateAdherence';
import {
  findEarlierMonth,
  getRecentDateRange,
  listHistoryMonths,
  listHistorySlots,
} from '../../features/doses/history';
import type {MemberData} from '../../features/entities/memberData';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import type {DateRange} from '../../shared/time';
import {Button, Card, EmptyState, Text} from '../../shared/ui';
import {AdherenceSummary} from './AdherenceSummary';
import {HistoryMonthPicker} from './HistoryMonthPicker';
import {SlotList} from './SlotList';
import {useMemberTime} from './useMemberTime';

type HistoryListProps = {
  data: MemberData;
  header: ReactNode;
  onShowToday: () => void;
};

/** Shows the last 30 days or one calendar month, so its cost does not grow with the history. */
export const HistoryList = ({
  data,
  header,
  onShowToday,
}: HistoryListProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {formatDate} = useDateTimeFormatter();
  const {now, today} = useMemberTime(data.member);
  const [month, setMonth] = useState<DateRange | null>(null);
  const dateRange = useMemo(
    () => month ?? getRecentDateRange(today),
    [month, today],
  );
  const months = useMemo(() => listHistoryMonths(data, today), [data, today]);
  const slots = useMemo(
    () => listHistorySlots(data, dateRange, now),
    [data, dateRange, now],
  );
  const earlierMonth = findEarlierMonth(months, dateRange);
  const hasHistory = slots.length > 0 || Boolean(month ?? earlierMonth);

  const footer = earlierMonth ? (
    <Button
      variant="secondary"
      label={t('history.showMonth', {
        month: formatDate(earlierMonth.startDate, 'month'),
      })}
      onPress={() => setMonth(earlierMonth)}
    />
  ) : (
    <Text color="textSecondary" align="center">
      {t('history.start')}
    </Text>
  );

  return (
    <SlotList
      key={dateRange.startDate}
      member={data.member}
      slots={slots}
      header={
        <>
          {header}
          {hasHistory && (
            <Card>
              <HistoryMonthPicker
                months={months}
                value={month}
                onChange={setMonth}
              />
              <AdherenceSummary
                adherence={calculateAdherence(
                  slots.flatMap(slot => slot.doses),
                )}
              />
            </Card>
          )}
        </>
      }
      emptyState={
        hasHistory ? (
          <Text color="textSecondary" align="center">
            {t('history.periodEmpty')}
          </Text>
        ) : (
          <EmptyState
            icon={ListChecks}
            color="violet"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button label={t('dose.seeToday')} onPress={onShowToday} />
          </EmptyState>
        )
      }
      footer={hasHistory ? footer : undefined}
    />
  );
};
