import type {ReactNode} from 'react';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {BackBar, Screen} from '../../shared/ui';
import {CountedDoseList} from '../../widgets/insights/CountedDoseList';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const CountedDosesScreen = ({
  route,
}: ScreenProps<'CountedDoses'>): ReactNode => {
  const {memberId, startDate, medicineIds} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  return data ? (
    <Screen header={<BackBar />} isScrollable={false}>
      <CountedDoseList
        data={data}
        startDate={startDate}
        medicineIds={medicineIds}
      />
    </Screen>
  ) : (
    <RemovedItemScreen />
  );
};
