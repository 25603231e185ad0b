import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Also encodes a comma, with which Android would not derive a shared file's type. */
export const convertToFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** react-native-fs removes the scheme itself, but does not decode the rest. */
export const convertToPath = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** `unlink` rejects for a path that does not exist. */
export const deletePath = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};
