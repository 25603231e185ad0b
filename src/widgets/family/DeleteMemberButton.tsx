import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCanDeleteMember} from '../../features/family/memberLink';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {Button} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';

type DeleteMemberButtonProps = {member: Member};

/** Renders nothing for a member that the user cannot delete. */
export const DeleteMemberButton = ({
  member,
}: DeleteMemberButtonProps): ReactNode => {
  const {t} = useTranslation('family');
  const navigation = useNavigation();
  const {labelInSentence} = useMemberLabels(member);
  const canDelete = useAppSelector(state =>
    selectCanDeleteMember(state, member),
  );
  return (
    canDelete && (
      <Button
        variant="danger"
        size="compact"
        icon={Trash}
        label={t('deletion.title', {name: labelInSentence})}
        onPress={() =>
          navigation.navigate('MemberDeletion', {memberId: member.id})
        }
      />
    )
  );
};
