import type {ReactNode} from 'react';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {MemberForm} from '../../widgets/family/MemberForm';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const MemberFormScreen = ({
  route,
}: ScreenProps<'MemberForm'>): ReactNode => {
  const {memberId} = route.params;
  const data = useAppSelector(state =>
    memberId ? selectMemberData(state, memberId) : undefined,
  );
  return memberId && !data ? <RemovedItemScreen /> : <MemberForm data={data} />;
};
