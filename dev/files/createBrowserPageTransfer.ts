import {NetworkError} from '../../src/shared/api/errors';
import type {PageTransfer} from '../../src/shared/services/fileServices';
import {postFormData} from '../../src/shared/services/postFormData';
import type {FakeNetworkMonitor} from '../../test/fakes/FakeNetworkMonitor';
import {readBlob} from './blobs';

export const createBrowserPageTransfer = (
  networkMonitor: FakeNetworkMonitor,
): PageTransfer => {
  const throwIfOffline = () => {
    if (!networkMonitor.isOnline) {
      throw new NetworkError();
    }
  };

  return {
    uploadFile: async (request, {uri, name}) => {
      throwIfOffline();
      const formData = new FormData();
      formData.append('file', await readBlob(uri), name);
      return postFormData(request, formData);
    },

    downloadFile: async ({url, accessToken}) => {
      throwIfOffline();
      try {
        const response = await fetch(url, {
          headers: {Authorization: `Bearer ${accessToken}`},
        });
        return {
          status: response.status,
          temporaryUri: response.ok
            ? URL.createObjectURL(await response.blob())
            : null,
        };
      } catch {
        throw new NetworkError();
      }
    },
  };
};
