import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import type {FontReader} from '../shared/services/FontReader';

export const nativeFontReader: FontReader = {
  readFont: async fontName =>
    toByteArray(
      Platform.OS === 'ios'
        ? await readFile(`${MainBundlePath}/${fontName}.ttf`, 'base64')
        : await readFileAssets(`fonts/${fontName}.ttf`, 'base64'),
    ),
};
