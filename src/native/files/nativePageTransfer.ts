import {
  CachesDirectoryPath,
  downloadFile,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {NetworkError, OK_STATUS} from '../../shared/api/errors';
import {
  TRANSFER_IDLE_TIMEOUT_MS,
  type PageTransfer,
  type TransferRequest,
} from '../../shared/services/fileServices';
import {postFormData} from '../../shared/services/postFormData';
import {convertToFileUri, deletePath} from './filePaths';

const PROGRESS_INTERVAL_MS = 250;

const downloadToPath = (
  {url, accessToken, onProgress}: TransferRequest,
  path: string,
) =>
  new Promise<DownloadResultT>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers: {Authorization: `Bearer ${accessToken}`},
      cacheable: false,
      connectionTimeout: TRANSFER_IDLE_TIMEOUT_MS,
      readTimeout: TRANSFER_IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress:
        onProgress &&
        (({bytesWritten, contentLength}) =>
          onProgress(bytesWritten / contentLength)),
      // On iOS an interrupted download that could be resumed calls this and never settles.
      resumable: reject,
    }).promise.then(resolve, reject);
  });

export const nativePageTransfer: PageTransfer = {
  uploadFile: (request, {uri, name, mimeType}) => {
    const formData = new FormData();
    formData.append('file', {uri, name, type: mimeType});
    return postFormData(request, formData);
  },

  downloadFile: async request => {
    const path = `${CachesDirectoryPath}/${createUuid()}`;
    try {
      const {statusCode} = await downloadToPath(request, path);
      return {
        status: statusCode,
        temporaryUri: statusCode === OK_STATUS ? convertToFileUri(path) : null,
      };
    } catch {
      await deletePath(path);
      throw new NetworkError();
    }
  },
};
