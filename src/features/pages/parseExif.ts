/** An EXIF segment holds at most 64 KB, and can follow another of that size. */
export const EXIF_HEADER_BYTES = 128 * 1024;
export const UPRIGHT_ORIENTATION = 1;

const JPEG_MARKER = 0xffd8;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
const GPS_TAG = 0x8825;
const ENTRY_BYTES = 12;

type Exif = {orientation: number; hasLocation: boolean};

const EMPTY_EXIF: Exif = {orientation: UPRIGHT_ORIENTATION, hasLocation: false};

const findTiffOffset = (jpeg: DataView): number => {
  // A segment is a 2-byte marker, then a 2-byte length that excludes the marker.
  let offset = 2;
  while (
    jpeg.getUint16(offset) !== APP1_MARKER ||
    jpeg.getUint32(offset + 4) !== EXIF_SIGNATURE
  ) {
    offset += 2 + jpeg.getUint16(offset + 2);
  }
  return offset + 10;
};

const parseFirstDirectory = (jpeg: DataView, tiffOffset: number): Exif => {
  const isLittleEndian = jpeg.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const readShort = (offset: number) => jpeg.getUint16(offset, isLittleEndian);
  const directoryOffset =
    tiffOffset + jpeg.getUint32(tiffOffset + 4, isLittleEndian);
  const valueByTag = new Map<number, number>();
  for (let index = 0; index < readShort(directoryOffset); index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
    valueByTag.set(readShort(entryOffset), readShort(entryOffset + 8));
  }
  return {
    orientation: valueByTag.get(ORIENTATION_TAG) || UPRIGHT_ORIENTATION,
    hasLocation: valueByTag.has(GPS_TAG),
  };
};

/** A file that is not a JPEG, or has no complete EXIF directory, is upright and has no location. */
export const parseExif = (header: Uint8Array): Exif => {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  try {
    return view.getUint16(0) === JPEG_MARKER
      ? parseFirstDirectory(view, findTiffOffset(view))
      : EMPTY_EXIF;
  } catch {
    // DataView throws at the end of `header`.
    return EMPTY_EXIF;
  }
};
