import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectPageUri} from '../../features/pages/pageFilesSlice';
import type {DraftPage} from '../../features/records/saveRecord';
import {useAppSelector} from '../../shared/store/hooks';
import {colors, spacing} from '../../shared/theme';
import {IconButton} from '../../shared/ui';
import {PageContent} from './PageContent';
import {MIN_ZOOM} from './zoomLevels';

const REVIEW_ZOOM = 2;

type CapturedPageProps = {page: DraftPage; label: string};

/** Covers the camera's preview with the page that was just added. */
export const CapturedPage = ({page, label}: CapturedPageProps): ReactNode => {
  const {t} = useTranslation('pages');
  const uri = useAppSelector(state => selectPageUri(state, page.id));
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const isZoomed = zoom > MIN_ZOOM;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {uri && (
        <PageContent
          uri={uri}
          mimeType={page.mimeType}
          label={label}
          zoom={zoom}
          onZoomChange={setZoom}
        />
      )}
      <View style={styles.zoomButton}>
        <IconButton
          variant="primary"
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          onPress={() => setZoom(isZoomed ? MIN_ZOOM : REVIEW_ZOOM)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {backgroundColor: colors.viewerBackground},
  zoomButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.small,
  },
});
