import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSelectedMemberData} from '../../features/members/selectors';
import {listRecords} from '../../features/records/recordQueries';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {BackBar, Button, EmptyState, Screen} from '../../shared/ui';
import {MedicineInsights} from '../../widgets/insights/MedicineInsights';
import {RecordCounts} from '../../widgets/insights/RecordCounts';
import {MemberScreenTitle} from '../../widgets/members/MemberScreenTitle';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const InsightsScreen = ({
  navigation,
}: ScreenProps<'Insights'>): ReactNode => {
  const {t} = useTranslation('insights');
  const data = useAppSelector(selectSelectedMemberData);
  if (!data) {
    return <RemovedItemScreen />;
  }
  const records = listRecords(data);
  return (
    <Screen header={<BackBar />}>
      <MemberScreenTitle title={t('title')} member={data.member} />
      {Object.keys(data.medicines).length > 0 ? (
        <MedicineInsights data={data} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          color="violet"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button
            icon={Plus}
            label={t('empty.addMedicine')}
            onPress={() =>
              navigation.navigate('MedicineForm', {memberId: data.member.id})
            }
          />
        </EmptyState>
      )}
      {records.length > 0 && <RecordCounts records={records} />}
    </Screen>
  );
};
