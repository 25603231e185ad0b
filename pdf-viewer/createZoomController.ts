import {clamp} from 'es-toolkit';
import {MAX_PDF_ZOOM, MIN_PDF_ZOOM} from '../src/shared/services/PdfView';

type Point = {x: number; y: number};
type Pinch = {center: Point; distance: number};
type ZoomController = {setZoom: (zoom: number) => void};

const measurePinch = ({touches}: TouchEvent): Pinch | null => {
  const [first, second] = Array.from(touches);
  if (!first || !second) {
    return null;
  }
  return {
    center: {
      x: (first.clientX + second.clientX) / 2,
      y: (first.clientY + second.clientY) / 2,
    },
    distance: Math.hypot(
      first.clientX - second.clientX,
      first.clientY - second.clientY,
    ),
  };
};

/** Zooms by resizing `content`, in response to a pinch or to `setZoom`. */
export const createZoomController = (
  scrollContainer: HTMLElement,
  content: HTMLElement,
  onPinchEnd: (zoom: number) => void,
): ZoomController => {
  let currentZoom = MIN_PDF_ZOOM;
  let pinchStart: {distance: number; zoom: number} | null = null;

  // The content under `anchor` keeps its position on the screen.
  const applyZoom = (zoom: number, anchor: Point): void => {
    const before = content.getBoundingClientRect();
    const previousZoom = currentZoom;
    currentZoom = clamp(zoom, MIN_PDF_ZOOM, MAX_PDF_ZOOM);
    content.style.width = `${currentZoom * 100}%`;
    const after = content.getBoundingClientRect();
    const ratio = currentZoom / previousZoom;
    scrollContainer.scrollBy(
      after.left + (anchor.x - before.left) * ratio - anchor.x,
      after.top + (anchor.y - before.top) * ratio - anchor.y,
    );
  };

  const startPinch = (event: TouchEvent): void => {
    const pinch = measurePinch(event);
    if (pinch) {
      event.preventDefault();
      pinchStart = {distance: pinch.distance, zoom: currentZoom};
    }
  };

  const updatePinch = (event: TouchEvent): void => {
    const pinch = measurePinch(event);
    if (pinch && pinchStart) {
      event.preventDefault();
      applyZoom(
        (pinchStart.zoom * pinch.distance) / pinchStart.distance,
        pinch.center,
      );
    }
  };

  const endPinch = (): void => {
    if (pinchStart) {
      pinchStart = null;
      onPinchEnd(currentZoom);
    }
  };

  scrollContainer.addEventListener('touchstart', startPinch, {passive: false});
  scrollContainer.addEventListener('touchmove', updatePinch, {passive: false});
  scrollContainer.addEventListener('touchend', endPinch);
  scrollContainer.addEventListener('touchcancel', endPinch);

  return {
    setZoom: zoom =>
      applyZoom(zoom, {
        x: scrollContainer.clientWidth / 2,
        y: scrollContainer.clientHeight / 2,
      }),
  };
};
