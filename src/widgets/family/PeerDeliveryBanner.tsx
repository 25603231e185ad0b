import {compact} from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {
  findLinkPeer,
  isDependentMember,
  selectHasPeerReceivedChanges,
} from '../../features/family/memberLink';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {Banner} from '../../shared/ui';
import {useDeviceTimeFormatter} from '../reminders/useDeviceTimeFormatter';

type PeerDeliveryBannerProps = {member: Member};

/** Says whether a linked member's changes have reached the other phone. */
export const PeerDeliveryBanner = ({
  member,
}: PeerDeliveryBannerProps): ReactNode => {
  const {t} = useTranslation('family');
  const {formatInstant} = useDeviceTimeFormatter();
  const userId = useAppSelector(selectUserId);
  const peer = findLinkPeer(member, userId);
  const isDelivered = useAppSelector(state =>
    selectHasPeerReceivedChanges(state, member),
  );
  if (!peer) {
    // The other side can unlink, and a caregiver must not go on believing that edits arrive.
    return (
      member.linkStatus === 'unlinked' &&
      isDependentMember(member, userId) && (
        <Banner
          tone="neutral"
          icon={Unlink}
          title={t('unlinked')}
          message={t('delivery.unlinkedHint')}
        />
      )
    );
  }
  const {name} = peer;
  const syncedAt = member.link?.peerSyncedAt;
  const lines = compact([
    !isDelivered && t('delivery.pendingHint'),
    syncedAt && t('delivery.lastUpdate', {name, time: formatInstant(syncedAt)}),
  ]);
  return (
    <Banner
      tone={isDelivered ? 'success' : 'neutral'}
      icon={isDelivered ? CircleCheck : Hourglass}
      title={t(isDelivered ? 'delivery.delivered' : 'delivery.pending', {name})}
      message={lines.join('\n')}
    />
  );
};
