import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {unlinkMember} from '../../features/family/linking';
import {findLinkPeer} from '../../features/family/memberLink';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {
  Button,
  Card,
  FieldError,
  IconTile,
  layoutStyles,
  ListCard,
  ListRow,
  Row,
  Text,
  useConfirmation,
  useToast,
} from '../../shared/ui';
import {useLinkMutation} from './linkHooks';

type SharingCardProps = {member: Member};

export const SharingCard = ({member}: SharingCardProps): ReactNode => {
  const {t} = useTranslation('family');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const peer = findLinkPeer(member, useAppSelector(selectUserId));
  const unlinking = useLinkMutation(unlinkMember, () => {
    showToast({tone: 'success', message: t('unlink.done')});
    navigation.navigate('Family', undefined, {pop: true});
  });

  if (!peer) {
    return (
      <ListCard>
        <ListRow
          icon={Link}
          iconColor="sky"
          title={t('detail.share')}
          subtitle={t('detail.shareHint')}
          onPress={() =>
            navigation.navigate('MemberInvitation', {memberId: member.id})
          }
        />
      </ListCard>
    );
  }

  const {name, userRole} = peer;
  const confirmUnlink = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('unlink.question', {name}),
      message: t(`unlink.${userRole}Message`, {name}),
      confirmLabel: t('unlink.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlinking.mutate(member.id);
    }
  };

  return (
    <Card>
      <Row>
        <IconTile icon={Link} color="sky" />
        <Text variant="itemTitle" style={layoutStyles.fill}>
          {t('sharedWith', {name})}
        </Text>
      </Row>
      <FieldError message={unlinking.errorMessage} />
      <Button
        variant="neutral"
        size="compact"
        icon={Unlink}
        label={t('unlink.action')}
        isLoading={unlinking.isPending}
        onPress={confirmUnlink}
      />
    </Card>
  );
};
