import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {RecordPage} from '../../shared/api/types';
import type {PdfError} from '../../shared/services/PdfView';
import {useServices} from '../../shared/services/Services';
import {colors, spacing} from '../../shared/theme';
import {EmptyState, Text} from '../../shared/ui';
import {DarkScreenMessage} from './DarkScreen';
import {ZoomableImage, type ZoomableImageProps} from './ZoomableImage';

type PageContentProps = Omit<ZoomableImageProps, 'onError'> &
  Pick<RecordPage, 'mimeType'> & {
    /** Shown when the file is locked or damaged. */
    errorAction?: ReactNode;
  };

/** Shows one file. Give it the page's id as `key` where the page can change. */
export const PageContent = ({
  mimeType,
  errorAction,
  ...imageProps
}: PageContentProps): ReactNode => {
  const {t} = useTranslation(['pages', 'common']);
  const {PdfView} = useServices();
  const [error, setError] = useState<PdfError | null>(null);
  const [pdfPageCount, setPdfPageCount] = useState(0);

  if (error) {
    return (
      <DarkScreenMessage>
        <EmptyState
          icon={error === 'locked' ? FileLock : FileX}
          color="amber"
          title={t(`viewer.${error}Title`)}
          message={t(`viewer.${error}Message`)}
        >
          {errorAction}
        </EmptyState>
      </DarkScreenMessage>
    );
  }
  if (mimeType !== 'application/pdf') {
    return (
      <ZoomableImage {...imageProps} onError={() => setError('damaged')} />
    );
  }
  return (
    <>
      <PdfView
        uri={imageProps.uri}
        zoom={imageProps.zoom}
        onZoomChange={imageProps.onZoomChange}
        onLoad={setPdfPageCount}
        onError={setError}
      />
      {pdfPageCount === 0 && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.textOnGradient}
          style={StyleSheet.absoluteFill}
        />
      )}
      {pdfPageCount > 1 && (
        <Text color="textOnGradient" align="center" style={styles.hint}>
          {t('viewer.pdfPageCount', {count: pdfPageCount})}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({hint: {paddingTop: spacing.small}});
