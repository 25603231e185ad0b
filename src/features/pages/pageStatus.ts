import type {RecordPage} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';
import {selectPageUri} from './pageFilesSlice';
import type {TransferFailure} from './pageTransfersSlice';

export type PageStatus =
  | 'uploaded'
  | 'uploadPending'
  | 'uploading'
  | 'uploadFailed'
  | 'downloadPending'
  | 'downloading'
  | 'downloadFailed'
  /** The phone that added the page has not uploaded its file yet. */
  | 'remoteUploadPending';

export const selectTransferFailure = (
  state: RootState,
  pageId: string,
): TransferFailure | undefined => state.pageTransfers.failureByPageId[pageId];

/** Returns undefined unless the page is being transferred. */
export const selectTransferFraction = (
  {pageTransfers: {activeTransfer}}: RootState,
  pageId: string,
): number | undefined =>
  activeTransfer?.pageId === pageId ? activeTransfer.fraction : undefined;

export const selectPageStatus = (
  state: RootState,
  {id, storageKey}: RecordPage,
): PageStatus => {
  const hasFile = selectPageUri(state, id) !== undefined;
  const isOnServer =
    storageKey !== null || state.pageTransfers.isUploadedByPageId[id];
  if (hasFile && isOnServer) {
    return 'uploaded';
  }
  if (!hasFile && !isOnServer) {
    return 'remoteUploadPending';
  }
  if (selectTransferFailure(state, id)) {
    return hasFile ? 'uploadFailed' : 'downloadFailed';
  }
  if (selectTransferFraction(state, id) !== undefined) {
    return hasFile ? 'uploading' : 'downloading';
  }
  return hasFile ? 'uploadPending' : 'downloadPending';
};

export const selectHasFailedUpload = (
  state: RootState,
  pages: RecordPage[],
): boolean =>
  pages.some(page => selectPageStatus(state, page) === 'uploadFailed');
