import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {PageStatus} from '../../features/pages/pageStatus';
import {spacing, type ColorName} from '../../shared/theme';
import {Icon, Row, Text, type IconComponent} from '../../shared/ui';

const STATUS_APPEARANCES: Record<
  PageStatus,
  {icon: IconComponent; color: ColorName}
> = {
  uploaded: {icon: CloudCheck, color: 'success'},
  uploadPending: {icon: CloudUpload, color: 'textSecondary'},
  uploading: {icon: CloudUpload, color: 'accentText'},
  uploadFailed: {icon: CloudAlert, color: 'danger'},
  downloadPending: {icon: CloudDownload, color: 'textSecondary'},
  downloading: {icon: CloudDownload, color: 'accentText'},
  downloadFailed: {icon: CloudAlert, color: 'danger'},
  remoteUploadPending: {icon: Smartphone, color: 'textSecondary'},
};

type PageStatusLabelProps = {status: PageStatus; text: string};

export const PageStatusLabel = ({
  status,
  text,
}: PageStatusLabelProps): ReactNode => {
  const {icon, color} = STATUS_APPEARANCES[status];
  return (
    <Row style={styles.row}>
      <Icon icon={icon} color={color} size={22} />
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.small},
  text: {flexShrink: 1},
});
