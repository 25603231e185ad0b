import {
  createJpegHeader,
  parseHex,
} from '../../../test/factories/createJpegHeader';
import {PDF_BYTES} from '../../../test/factories/fileContents';
import {parseExif} from './parseExif';

test('reads a big-endian orientation', () => {
  expect(parseExif(createJpegHeader({orientation: 6})).orientation).toBe(6);
});

test('reads a little-endian orientation', () => {
  const header = parseHex(
    'ffd8ffe1002245786966000049492a0008000000010012010300010000000800000000000000',
  );

  expect(parseExif(header).orientation).toBe(8);
});

test.each([true, false])('reads hasLocation=%s', hasLocation => {
  expect(parseExif(createJpegHeader({hasLocation})).hasLocation).toBe(
    hasLocation,
  );
});

test.each([
  ['a JPEG without EXIF', parseHex('ffd8ffe000040000ffda0002')],
  ['a truncated directory', createJpegHeader({orientation: 6}).subarray(0, 44)],
  ['a PDF', PDF_BYTES],
])('returns the defaults for %s', (_name, header) => {
  expect(parseExif(header)).toEqual({orientation: 1, hasLocation: false});
});
