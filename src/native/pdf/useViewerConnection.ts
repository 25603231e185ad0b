import {useEffect, useRef} from 'react';
import type {PdfViewProps} from '../../shared/services/PdfView';
import type {ViewerCommand, ViewerEvent} from './viewerMessages';

/** Calls `onChunk` with consecutive parts of the file at `uri`. */
export type ChunkReader = (
  uri: string,
  onChunk: (base64: string) => void,
) => Promise<void>;

type ViewerPort = {postMessage: (message: string) => void};

type ViewerConnection = {
  /** Sends the file to a viewer page that has finished loading. */
  connectViewer: (port: ViewerPort) => Promise<void>;
  handleViewerMessage: (message: string) => void;
};

const sendCommand = (port: ViewerPort, command: ViewerCommand): void =>
  port.postMessage(JSON.stringify(command));

export const useViewerConnection = (
  {uri, zoom, onZoomChange, onLoad, onError}: PdfViewProps,
  readChunks: ChunkReader,
): ViewerConnection => {
  const portRef = useRef<ViewerPort>(null);

  useEffect(() => {
    if (portRef.current) {
      sendCommand(portRef.current, {type: 'setZoom', zoom});
    }
  }, [zoom]);

  const connectViewer = async (port: ViewerPort): Promise<void> => {
    portRef.current = port;
    sendCommand(port, {type: 'setZoom', zoom});
    try {
      await readChunks(uri, base64 =>
        sendCommand(port, {type: 'appendChunk', base64}),
      );
      sendCommand(port, {type: 'openDocument'});
    } catch {
      onError('damaged');
    }
  };

  const handleViewerMessage = (message: string): void => {
    const event: ViewerEvent = JSON.parse(message);
    switch (event.type) {
      case 'loaded':
        return onLoad(event.pageCount);
      case 'failed':
        return onError(event.error);
      case 'zoomChanged':
        return onZoomChange(event.zoom);
    }
  };

  return {connectViewer, handleViewerMessage};
};
