import {read, unlink} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {createJpegHeader} from '../../../test/factories/createJpegHeader';
import {convertToJpeg} from './convertToJpeg';

/** The saved file is named after the operations that produced the image. */
const mockCreateImage = (name: string): object => ({
  mirrorHorizontallyAsync: async () => mockCreateImage(`${name}-mirror`),
  rotateAsync: async (degrees: number) =>
    mockCreateImage(`${name}-rotate${degrees}`),
  saveToTemporaryFileAsync: async () => `/cache/${name}.jpg`,
  dispose: () => {},
});

jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: async () => mockCreateImage('photo')},
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  read: jest.fn(),
  unlink: jest.fn(),
}));

const convertPhoto = (platform: 'ios' | 'android', orientation: number) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(read)
    .mockResolvedValue(fromByteArray(createJpegHeader({orientation})));
  return convertToJpeg('file:///cache/source');
};

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 'file:///cache/photo-rotate0.jpg'],
  [3, 'file:///cache/photo-rotate180.jpg'],
  [5, 'file:///cache/photo-mirror-rotate270.jpg'],
  [6, 'file:///cache/photo-rotate90.jpg'],
  [8, 'file:///cache/photo-rotate270.jpg'],
])('applies orientation=%s on Android', async (orientation, expected) => {
  expect(await convertPhoto('android', orientation)).toBe(expected);
});

test('does not apply the orientation a second time on iOS', async () => {
  expect(await convertPhoto('ios', 6)).toBe('file:///cache/photo-rotate0.jpg');
});

test('deletes the source file', async () => {
  jest.mocked(unlink).mockClear();

  await convertPhoto('ios', 1);

  expect(unlink).toHaveBeenCalledWith('/cache/source');
});
