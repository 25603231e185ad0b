/** Each character of `text` is one byte. */
export const createBytes = (text: string): Uint8Array =>
  Uint8Array.from(text, character => character.charCodeAt(0));

// Only the signatures are real, so these cannot be decoded.
export const JPEG_BYTES = createBytes('\xFF\xD8\xFF\xE0 photo');
export const PNG_BYTES = createBytes('\x89PNG\r\n\x1A\n screenshot');
export const PDF_BYTES = createBytes('%PDF-1.7 document');
export const HEIC_BYTES = createBytes('\x00\x00\x00\x18ftypheic photo');
