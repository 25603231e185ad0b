import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectPageUri} from '../../features/pages/pageFilesSlice';
import type {DraftPage} from '../../features/records/saveRecord';
import {useAppSelector} from '../../shared/store/hooks';
import {colors} from '../../shared/theme';
import {PageContent} from './PageContent';
import {MIN_ZOOM} from './zoomLevels';

type CapturedPageProps = {page: DraftPage; label: string};

/** Covers the camera's preview with the page that was just added. */
export const CapturedPage = ({page, label}: CapturedPageProps): ReactNode => {
  const uri = useAppSelector(state => selectPageUri(state, page.id));
  const [zoom, setZoom] = useState(MIN_ZOOM);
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
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {backgroundColor: colors.viewerBackground},
});
