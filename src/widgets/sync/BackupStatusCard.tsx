import {compact} from 'es-toolkit';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatList} from '../../features/medicines/describeSchedule';
import {selectPendingUploadCount} from '../../features/pages/transferQueue';
import {
  selectBackupStatus,
  type BackupStatus,
} from '../../features/sync/backupStatus';
import {selectUnsentChangeCount} from '../../features/sync/selectors';
import {useAppSelector} from '../../shared/store/hooks';
import type {IconColorName} from '../../shared/theme';
import {
  Card,
  IconTile,
  layoutStyles,
  Row,
  Text,
  type IconComponent,
} from '../../shared/ui';
import {BackupAction} from './BackupAction';

const STATUS_ICONS: Record<
  BackupStatus,
  {icon: IconComponent; color: IconColorName}
> = {
  backedUp: {icon: CloudCheck, color: 'mint'},
  sending: {icon: CloudUpload, color: 'sky'},
  offline: {icon: CloudOff, color: 'violet'},
  failing: {icon: CloudAlert, color: 'amber'},
  pageRejected: {icon: CloudAlert, color: 'amber'},
  rejected: {icon: CloudAlert, color: 'amber'},
  sessionExpired: {icon: CloudAlert, color: 'amber'},
};

export const BackupStatusCard = (): ReactNode => {
  const {t} = useTranslation('sync');
  const status = useAppSelector(selectBackupStatus);
  const changeCount = useAppSelector(selectUnsentChangeCount);
  const pageCount = useAppSelector(selectPendingUploadCount);
  const unsentItems = compact([
    changeCount > 0 && t('status.changes', {count: changeCount}),
    pageCount > 0 && t('status.pages', {count: pageCount}),
  ]);
  const title =
    unsentItems.length > 0
      ? t('status.unsent', {
          items: formatList(unsentItems),
          count: changeCount + pageCount,
        })
      : t('status.backedUp');

  return (
    <Card>
      <Row>
        <IconTile {...STATUS_ICONS[status]} />
        <Text variant="itemTitle" style={layoutStyles.fill}>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{t(`status.message.${status}`)}</Text>
      {status !== 'offline' && <BackupAction status={status} />}
    </Card>
  );
};
