import {ApiError, NetworkError, OK_STATUS} from '../../shared/api/errors';
import type {TransferRequest} from '../../shared/services/fileServices';
import type {AppThunk} from '../../shared/store/types';
import {storePageFile} from './pageFiles';
import {getPageFileName} from './pageFileTypes';
import {pageUploaded} from './pageTransfersSlice';
import type {MemberPage} from './selectAllPages';

type ProgressListener = TransferRequest['onProgress'];

export const uploadPage =
  (page: MemberPage, uri: string, onProgress: ProgressListener): AppThunk =>
  async (dispatch, _getState, {api, services}) => {
    const {id, memberId, recordId, mimeType} = page;
    const url = `${services.apiTransport.baseUrl}/records/${recordId}/pages?memberId=${memberId}&pageId=${id}`;
    const {status} = await api.sendAuthorized(accessToken =>
      services.pageTransfer.uploadFile(
        {url, accessToken, onProgress},
        {uri, mimeType, name: getPageFileName(page)},
      ),
    );
    if (status !== OK_STATUS) {
      throw new ApiError(status, null);
    }
    dispatch(pageUploaded(id));
  };

/** Stores the file only when it is complete. */
export const downloadPage =
  (page: MemberPage, onProgress: ProgressListener): AppThunk =>
  async (dispatch, _getState, {api, services}) => {
    const {apiTransport, pageFileStorage, pageTransfer} = services;
    const url = `${apiTransport.baseUrl}/pages/${page.storageKey}`;
    const {status, temporaryUri} = await api.sendAuthorized(accessToken =>
      pageTransfer.downloadFile({url, accessToken, onProgress}),
    );
    if (temporaryUri === null) {
      throw new ApiError(status, null);
    }
    if ((await pageFileStorage.getFileSize(temporaryUri)) !== page.sizeBytes) {
      await pageFileStorage.deleteFile(temporaryUri);
      throw new NetworkError();
    }
    await dispatch(storePageFile(page, temporaryUri));
  };
