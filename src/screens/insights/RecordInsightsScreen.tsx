import ChartLine from 'lucide-react-native/icons/chart-line';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import {listRecordReadings} from '../../features/records/labReadings';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {BackBar, Button, EmptyState, Screen, Skeleton} from '../../shared/ui';
import {DeferredContent} from '../../widgets/insights/DeferredContent';
import {RecordMedicineInsights} from '../../widgets/insights/RecordMedicineInsights';
import {RecordReadingCharts} from '../../widgets/insights/RecordReadingCharts';
import {TitleForMember} from '../../widgets/medicines/TitleForMember';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const RecordInsightsScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'RecordInsights'>): ReactNode => {
  const {t} = useTranslation('insights');
  const {memberId, recordId} = params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const record = data?.records[recordId];
  if (!data || !record) {
    return <RemovedItemScreen />;
  }
  const hasMedicines = Object.values(data.medicines).some(
    medicine => medicine.recordId === recordId,
  );
  const hasReadings = listRecordReadings(data, recordId).length > 0;

  return (
    <Screen header={<BackBar />}>
      <TitleForMember
        member={data.member}
        title={t('title')}
        subtitle={record.title}
      />
      {hasMedicines && (
        <DeferredContent fallback={<Skeleton />}>
          <RecordMedicineInsights data={data} record={record} />
        </DeferredContent>
      )}
      {hasReadings && <RecordReadingCharts data={data} recordId={recordId} />}
      {!hasMedicines && !hasReadings && (
        <EmptyState
          icon={ChartLine}
          color="violet"
          title={t('record.emptyTitle')}
          message={t('record.emptyMessage')}
        >
          {record.type === 'lab_report' ? (
            <Button
              label={t('record.addReading')}
              onPress={() => navigation.navigate('ReadingForm', params)}
            />
          ) : (
            <Button
              label={t('empty.addMedicine')}
              onPress={() => navigation.navigate('MedicineForm', params)}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
};
