import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  moveFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {uniq} from 'es-toolkit';
import Share from 'react-native-share';
import type {
  FileSharer,
  SharedFileInfo,
} from '../../shared/services/fileServices';
import {convertToFileUri, convertToPath, deletePath} from './filePaths';
import {nativePageTransfer} from './nativePageTransfer';

// Android's file provider exposes only the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

const getSharePath = (name: string) => `${SHARE_DIRECTORY}/${name}`;

const resetShareDirectory = async () => {
  await deletePath(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
};

const openShareSheet = async (files: SharedFileInfo[]) => {
  const mimeTypes = uniq(files.map(file => file.mimeType));
  await Share.open({
    urls: files.map(({name}) => convertToFileUri(getSharePath(name))),
    type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
    failOnCancel: false,
  });
};

export const nativeFileSharer: FileSharer = {
  shareFiles: async files => {
    await resetShareDirectory();
    for (const {uri, name} of files) {
      await copyFile(convertToPath(uri), getSharePath(name));
    }
    await openShareSheet(files);
  },

  shareBytes: async (bytes, info) => {
    await resetShareDirectory();
    await writeFile(getSharePath(info.name), fromByteArray(bytes), 'base64');
    await openShareSheet([info]);
  },

  shareDownload: async (request, info) => {
    const {status, temporaryUri} =
      await nativePageTransfer.downloadFile(request);
    if (temporaryUri !== null) {
      await resetShareDirectory();
      await moveFile(convertToPath(temporaryUri), getSharePath(info.name));
      await openShareSheet([info]);
    }
    return {status};
  },

  deleteSharedCopies: () => deletePath(SHARE_DIRECTORY),
};
