import {MAX_PDF_ZOOM, MIN_PDF_ZOOM} from '../../shared/services/PdfView';

// Photos use the PDF view's range, so that the zoom buttons behave alike on every page.
export const MIN_ZOOM = MIN_PDF_ZOOM;
export const MAX_ZOOM = MAX_PDF_ZOOM;
export const ZOOM_STEP = 0.75;
