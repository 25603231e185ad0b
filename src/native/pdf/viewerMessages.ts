import type {PdfError} from '../../shared/services/PdfView';

/** Sent as JSON from the app to the viewer page. */
export type ViewerCommand =
  | {type: 'appendChunk'; base64: string}
  | {type: 'openDocument'}
  | {type: 'setZoom'; zoom: number};

/** Sent as JSON from the viewer page to the app. */
export type ViewerEvent =
  | {type: 'loaded'; pageCount: number}
  | {type: 'failed'; error: PdfError}
  | {type: 'zoomChanged'; zoom: number};
