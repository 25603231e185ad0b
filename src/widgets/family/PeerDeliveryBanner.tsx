import {compact} from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {
  findLinkPeer,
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
  const peer = findLinkPeer(member, useAppSelector(selectUserId));
  const isDelivered = useAppSelector(state =>
    selectHasPeerReceivedChanges(state, member),
  );
  if (!peer) {
    return null;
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
