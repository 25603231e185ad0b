import type {ReactNode} from 'react';
import {listSlotDoses} from '../../features/doses/slots';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {LateDoseForm} from '../../widgets/doses/LateDoseForm';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const LateDoseScreen = ({route}: ScreenProps<'LateDose'>): ReactNode => {
  const {memberId, doseKeys, ...slotTime} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  const doses = data
    ? listSlotDoses(data, slotTime, now).filter(dose =>
        doseKeys.includes(dose.key),
      )
    : [];
  return data && doses.length > 0 ? (
    <LateDoseForm member={data.member} slotTime={slotTime} doses={doses} />
  ) : (
    <RemovedItemScreen />
  );
};
