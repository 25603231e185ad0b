import type {ReactNode} from 'react';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {MemberDeletionForm} from '../../widgets/family/MemberDeletionForm';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const MemberDeletionScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberDeletion'>): ReactNode => {
  const member = useAppSelector(
    state => selectMemberData(state, route.params.memberId)?.member,
  );
  return member ? (
    <MemberDeletionForm
      member={member}
      onDeleted={() => navigation.popTo('Family')}
    />
  ) : (
    <RemovedItemScreen />
  );
};
