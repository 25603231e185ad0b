import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isActiveMedicine,
  isPastMedicine,
} from '../../features/doses/medicineState';
import type {ScreenProps} from '../../shared/navigation/routes';
import {BackBar, Button, Screen} from '../../shared/ui';
import {ChangeHistory} from '../../widgets/medicines/ChangeHistory';
import {MedicineActions} from '../../widgets/medicines/MedicineActions';
import {MedicineHeader} from '../../widgets/medicines/MedicineHeader';
import {PrescriptionLink} from '../../widgets/medicines/PrescriptionLink';
import {RecentDoses} from '../../widgets/medicines/RecentDoses';
import {RestartButton} from '../../widgets/medicines/RestartButton';
import {ScheduleCard} from '../../widgets/medicines/ScheduleCard';
import {ScheduleConflictBanner} from '../../widgets/medicines/ScheduleConflictBanner';
import {useMedicine} from '../../widgets/medicines/useMedicine';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {StockCard} from '../../widgets/stock/StockCard';

export const MedicineDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'MedicineDetail'>): ReactNode => {
  const {t} = useTranslation();
  const props = useMedicine(route.params);
  if (!props) {
    return <RemovedItemScreen />;
  }
  const {data, overview} = props;
  return (
    <Screen
      // Scrolls back to the status badge after Pause or Stop.
      key={overview.status}
      header={
        <BackBar>
          {!isPastMedicine(overview) && (
            <Button
              variant="secondary"
              size="compact"
              icon={Pencil}
              label={t('actions.edit')}
              onPress={() => navigation.navigate('MedicineForm', route.params)}
            />
          )}
        </BackBar>
      }
      footer={!isActiveMedicine(overview) && <RestartButton {...props} />}
    >
      <MedicineHeader {...props} />
      <ScheduleConflictBanner data={data} medicines={[overview.medicine]} />
      <ScheduleCard {...props} />
      <StockCard {...props} />
      <PrescriptionLink {...props} />
      <RecentDoses {...props} />
      <ChangeHistory {...props} />
      <MedicineActions {...props} />
    </Screen>
  );
};
