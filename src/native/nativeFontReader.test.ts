import {readFile, readFileAssets} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {nativeFontReader} from './nativeFontReader';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Dosefolio.app',
  readFile: jest.fn().mockResolvedValue('AAEAAA=='),
  readFileAssets: jest.fn().mockResolvedValue('AAEAAA=='),
}));

test.each([
  ['ios', '/Dosefolio.app/Figtree-Bold.ttf', readFile],
  ['android', 'fonts/Figtree-Bold.ttf', readFileAssets],
] as const)('reads a font on %s from %s', async (platform, path, read) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const bytes = await nativeFontReader.readFont('Figtree-Bold');

  expect(read).toHaveBeenCalledWith(path, 'base64');
  expect([...bytes]).toEqual([0, 1, 0, 0]);
});
