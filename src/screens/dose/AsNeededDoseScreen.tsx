import type {ReactNode} from 'react';
import {findAsNeededVersion} from '../../features/doses/asNeededDoses';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {AsNeededDoseForm} from '../../widgets/doses/AsNeededDoseForm';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const AsNeededDoseScreen = ({
  route,
}: ScreenProps<'AsNeededDose'>): ReactNode => {
  const {memberId, medicineId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  const medicine = data?.medicines[medicineId];
  const version = data && findAsNeededVersion(data, medicineId, now);
  return data && medicine && version ? (
    <AsNeededDoseForm data={data} medicine={medicine} version={version} />
  ) : (
    <RemovedItemScreen />
  );
};
