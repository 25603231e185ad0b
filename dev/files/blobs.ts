// The preview's file URIs are object URLs.

export const readBlob = async (uri: string): Promise<Blob> =>
  (await fetch(uri)).blob();

export const encodeJpeg = (canvas: OffscreenCanvas): Promise<Blob> =>
  canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});

export const createDrawingContext = (
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D => {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  return context;
};
