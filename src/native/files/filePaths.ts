import {exists, unlink} from '@dr.pogodin/react-native-fs';

export const convertToFileUri = (path: string): string =>
  `file://${encodeURI(path)}`;

/** react-native-fs removes the scheme itself, but does not decode the rest. */
export const convertToPath = (uri: string): string =>
  decodeURI(uri.replace(/^file:\/\//, ''));

/** `unlink` rejects for a path that does not exist. */
export const deletePath = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};
