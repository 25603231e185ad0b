export const MIN_PDF_ZOOM = 1;
export const MAX_PDF_ZOOM = 4;

/** `locked` needs a password; `damaged` covers every other file that cannot be displayed. */
export type PdfError = 'locked' | 'damaged';

/** The view fills its parent and scrolls vertically through every page. */
export type PdfViewProps = {
  /** The URI of a PDF that is stored on the device. */
  uri: string;
  /** From `MIN_PDF_ZOOM`, at which a page fits the view's width, to `MAX_PDF_ZOOM`. */
  zoom: number;
  /** Called when a pinch ends. */
  onZoomChange: (zoom: number) => void;
  onLoad: (pageCount: number) => void;
  onError: (error: PdfError) => void;
};
