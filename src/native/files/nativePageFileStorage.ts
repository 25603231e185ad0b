import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import type {PageFileStorage} from '../../shared/services/fileServices';
import {convertToJpeg} from './convertToJpeg';
import {convertToFileUri, convertToPath, deletePath} from './filePaths';

const PAGES_DIRECTORY = `${DocumentDirectoryPath}/pages`;

// The App Store's guidelines forbid storing health information in iCloud.
const createPagesDirectory = () =>
  mkdir(PAGES_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});

export const nativePageFileStorage: PageFileStorage = {
  listFiles: async () => {
    await createPagesDirectory();
    const names = await readdir(PAGES_DIRECTORY);
    return names.map(name => ({
      name,
      uri: convertToFileUri(`${PAGES_DIRECTORY}/${name}`),
    }));
  },

  getFileSize: async uri => (await stat(convertToPath(uri))).size,

  readFileHeader: async (uri, byteCount) =>
    toByteArray(await read(convertToPath(uri), byteCount, 0, 'base64')),

  convertToJpeg,

  // Temporary files are on the same volume, where a move is an atomic rename.
  storeFile: async (temporaryUri, name) => {
    const path = `${PAGES_DIRECTORY}/${name}`;
    await createPagesDirectory();
    await moveFile(convertToPath(temporaryUri), path);
    return convertToFileUri(path);
  },

  deleteFile: uri => deletePath(convertToPath(uri)),
};
