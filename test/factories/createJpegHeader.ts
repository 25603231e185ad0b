type JpegHeaderOptions = {orientation?: number; hasLocation?: boolean};

const JFIF_SEGMENT = 'ffe000104a46494600010100000100010000';
const BIG_ENDIAN_EXIF_START = 'ffe1002e4578696600004d4d002a000000080002';
const GPS_ENTRY = '882500040000000100000026';
const RESOLUTION_UNIT_ENTRY = '012800030000000100020000';

export const parseHex = (hex: string) =>
  Uint8Array.from(hex.match(/../g) ?? [], byte => parseInt(byte, 16));

/** Returns the start of a JPEG whose EXIF directory has two entries. */
export const createJpegHeader = ({
  orientation = 1,
  hasLocation = false,
}: JpegHeaderOptions = {}) =>
  parseHex(
    [
      'ffd8',
      JFIF_SEGMENT,
      BIG_ENDIAN_EXIF_START,
      `0112000300000001000${orientation}0000`,
      hasLocation ? GPS_ENTRY : RESOLUTION_UNIT_ENTRY,
      '00000000',
    ].join(''),
  );
