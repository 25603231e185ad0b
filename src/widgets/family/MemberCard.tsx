import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {
  findLinkPeer,
  selectRelationLabel,
} from '../../features/family/memberLink';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {Badge, Card, Icon, Row, Touchable} from '../../shared/ui';
import {MemberLabel} from './MemberLabel';

type MemberCardProps = {member: Member};

export const MemberCard = ({member}: MemberCardProps): ReactNode => {
  const {t} = useTranslation('family');
  const navigation = useNavigation();
  const relation = useAppSelector(state => selectRelationLabel(state, member));
  const peer = findLinkPeer(member, useAppSelector(selectUserId));
  return (
    <Touchable
      label={`${member.name}, ${relation}`}
      onPress={() => navigation.navigate('MemberDetail', {memberId: member.id})}
    >
      <Card>
        <MemberLabel member={member}>
          <Icon icon={ChevronRight} color="textSecondary" />
        </MemberLabel>
        {peer && peer.userRole !== 'caregiver' && (
          <Row>
            <Badge
              tone="accent"
              icon={Link}
              label={t('sharedWith', {name: peer.name})}
            />
          </Row>
        )}
        {member.linkStatus === 'unlinked' && (
          <Row>
            <Badge tone="neutral" icon={Unlink} label={t('unlinked')} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
};
