import {fromByteArray} from 'base64-js';
import {useEffect, useRef, type CSSProperties, type ReactNode} from 'react';
import {
  useViewerConnection,
  type ChunkReader,
} from '../../src/native/pdf/useViewerConnection';
import type {PdfViewProps} from '../../src/shared/services/PdfView';

const readSingleChunk: ChunkReader = async (uri, onChunk) => {
  const response = await fetch(uri);
  onChunk(fromByteArray(new Uint8Array(await response.arrayBuffer())));
};

/** Hosts the phone's viewer page in an iframe instead of a WebView. */
export const BrowserPdfView = (props: PdfViewProps): ReactNode => {
  const {connectViewer, handleViewerMessage} = useViewerConnection(
    props,
    readSingleChunk,
  );
  const messageHandlerRef = useRef(handleViewerMessage);
  useEffect(() => {
    messageHandlerRef.current = handleViewerMessage;
  });

  const connectFrame = ({contentWindow}: HTMLIFrameElement): void => {
    if (contentWindow) {
      Object.assign(contentWindow, {
        ReactNativeWebView: {
          postMessage: (message: string) => messageHandlerRef.current(message),
        },
      });
      connectViewer({
        postMessage: message => contentWindow.postMessage(message),
      });
    }
  };

  return (
    <iframe
      key={props.uri}
      title="PDF"
      src="/pdf-viewer/index.html"
      onLoad={event => connectFrame(event.currentTarget)}
      style={frameStyle}
    />
  );
};

const frameStyle: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
};
