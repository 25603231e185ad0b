import {MainBundlePath, read, stat} from '@dr.pogodin/react-native-fs';
import {useRef, type ReactNode} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {PdfViewProps} from '../../shared/services/PdfView';
import {colors} from '../../shared/theme';
import {convertToFileUri, convertToPath} from '../files/filePaths';
import {useViewerConnection, type ChunkReader} from './useViewerConnection';

const VIEWER_PATH = '/pdf-viewer/index.html';
const ASSET_DIRECTORY =
  Platform.OS === 'ios' ? MainBundlePath : '/android_asset';
const VIEWER_SOURCE = {
  uri: convertToFileUri(`${ASSET_DIRECTORY}${VIEWER_PATH}`),
};
// WebView passes a URL outside this list to the system browser instead of blocking it.
const ALL_ORIGINS = ['*'];
// Android copies each message several times on the Java heap.
const CHUNK_BYTES = 512 * 1024;

const readFileChunks: ChunkReader = async (uri, onChunk) => {
  const path = convertToPath(uri);
  const {size} = await stat(path);
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    onChunk(await read(path, CHUNK_BYTES, offset, 'base64'));
  }
};

// iOS reports the bundle's path with or without the prefix /private.
const isViewerUrl = (url: string): boolean =>
  url.startsWith('file:///') && url.endsWith(VIEWER_PATH);

export const NativePdfView = (props: PdfViewProps): ReactNode => {
  const webViewRef = useRef<WebView>(null);
  const {connectViewer, handleViewerMessage} = useViewerConnection(
    props,
    readFileChunks,
  );
  const reportFailure = (): void => props.onError('damaged');

  return (
    <WebView
      key={props.uri}
      ref={webViewRef}
      source={VIEWER_SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({url}) => isViewerUrl(url)}
      onLoad={() => webViewRef.current && connectViewer(webViewRef.current)}
      onMessage={({nativeEvent}) => handleViewerMessage(nativeEvent.data)}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      // iOS terminates the content process of an app that stays in the background.
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      setBuiltInZoomControls={false}
      bounces={false}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({
  webView: {backgroundColor: colors.transparent},
});
