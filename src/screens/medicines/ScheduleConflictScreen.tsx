import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {resolveScheduleConflict} from '../../features/medicineChanges/resolveScheduleConflict';
import {listConflictOptions} from '../../features/medicineChanges/scheduleConflicts';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  Screen,
  useSaveAndGoBack,
} from '../../shared/ui';
import {ConflictOptionCard} from '../../widgets/medicines/ConflictOptionCard';
import {MedicineScreenTitle} from '../../widgets/medicines/MedicineScreenTitle';
import {useMedicine} from '../../widgets/medicines/useMedicine';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const ScheduleConflictScreen = ({
  route,
  navigation,
}: ScreenProps<'ScheduleConflict'>): ReactNode => {
  const {t} = useTranslation('medicines');
  const props = useMedicine(route.params);
  const now = useAppSelector(selectNow);
  const {saveAndGoBack} = useSaveAndGoBack();
  if (!props) {
    return <RemovedItemScreen />;
  }
  const {memberId, medicineId} = route.params;
  const options = listConflictOptions(props.data, medicineId, now);
  if (options.length === 0) {
    return (
      <Screen header={<BackBar />}>
        <EmptyState
          icon={CircleCheck}
          color="mint"
          title={t('conflict.settledTitle')}
          message={t('conflict.settledMessage')}
        >
          <Button
            label={t('conflict.showMedicine')}
            onPress={() => navigation.popTo('MedicineDetail', route.params)}
          />
        </EmptyState>
      </Screen>
    );
  }
  const optionInUse = options.find(
    ({version}) => version.id === props.overview.version.id,
  );
  return (
    <Screen header={<BackBar />}>
      <MedicineScreenTitle
        {...props}
        title={t('conflict.title')}
        subtitle={t('conflict.message')}
      />
      {options.map(option => (
        <ConflictOptionCard
          key={option.head.id}
          {...props}
          option={option}
          isInUse={option === optionInUse}
          onChoose={() =>
            saveAndGoBack(
              resolveScheduleConflict(memberId, option),
              t('conflict.done'),
            )
          }
        />
      ))}
    </Screen>
  );
};
