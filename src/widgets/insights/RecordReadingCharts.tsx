import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {
  includeOtherRecords,
  listReadingSeries,
} from '../../features/insights/readingSeries';
import {ListCard, SectionTitle, SwitchRow, Text} from '../../shared/ui';
import {ReadingCard} from './ReadingCard';

type RecordReadingChartsProps = {data: MemberData; recordId: string};

export const RecordReadingCharts = ({
  data,
  recordId,
}: RecordReadingChartsProps): ReactNode => {
  const {t} = useTranslation('insights');
  const navigation = useNavigation();
  const [includesOtherRecords, setIncludesOtherRecords] = useState(false);
  const ownSeries = useMemo(
    () => listReadingSeries(data, recordId),
    [data, recordId],
  );
  const extendedSeries = useMemo(
    () => includeOtherRecords(data, ownSeries),
    [data, ownSeries],
  );
  const otherReadingCount = extendedSeries
    .flatMap(series => series.readings)
    .filter(reading => reading.recordId !== recordId).length;

  return (
    <>
      <SectionTitle title={t('readings.title')} />
      {otherReadingCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('readings.includeOthers')}
            subtitle={t('readings.otherCount', {count: otherReadingCount})}
            isOn={includesOtherRecords}
            onChange={setIncludesOtherRecords}
          />
        </ListCard>
      )}
      {(includesOtherRecords ? extendedSeries : ownSeries).map(series => (
        <ReadingCard
          key={series.key}
          series={series}
          onShowReadings={() =>
            navigation.navigate('ReadingHistory', {
              memberId: data.member.id,
              seriesKey: series.key,
              recordId: includesOtherRecords ? undefined : recordId,
            })
          }
        />
      ))}
      <Text color="textSecondary" align="center">
        {t('readings.disclaimer')}
      </Text>
    </>
  );
};
