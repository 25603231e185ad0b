import {createSelector} from '@reduxjs/toolkit';
import {selectIsOnline} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {selectIsSessionExpired} from '../account/accountSlice';
import {selectMutationQueue} from '../entities/selectors';
import {selectPageUris} from './pageFilesSlice';
import {selectAllPages, type MemberPage} from './selectAllPages';

const selectPagesToUpload = createSelector(
  [
    selectAllPages,
    selectPageUris,
    (state: RootState) => state.pageTransfers.isUploadedByPageId,
  ],
  (pages, uriByPageId, isUploadedByPageId) =>
    pages.filter(
      ({id, storageKey}) =>
        storageKey === null && id in uriByPageId && !isUploadedByPageId[id],
    ),
);

/** Counts the pages whose only copy is on this phone, failed ones included. */
export const selectPendingUploadCount = (state: RootState): number =>
  selectPagesToUpload(state).length;

// Rows are in order of arrival, so reversing them downloads the newest pages first.
const selectPagesToDownload = createSelector(
  [selectAllPages, selectPageUris],
  (pages, uriByPageId) =>
    pages
      .filter(({id, storageKey}) => storageKey !== null && !(id in uriByPageId))
      .reverse(),
);

const selectUnpushedPageIds = createSelector(
  [selectMutationQueue],
  mutationQueue =>
    new Set(
      mutationQueue.flatMap(({mutation}) =>
        mutation.operation === 'create' && mutation.entityType === 'recordPages'
          ? [mutation.row.id]
          : [],
      ),
    ),
);

const selectTransferablePages = createSelector(
  [
    selectPagesToUpload,
    selectPagesToDownload,
    selectUnpushedPageIds,
    (state: RootState) => state.pageTransfers.failureByPageId,
  ],
  (pagesToUpload, pagesToDownload, unpushedPageIds, failureByPageId) =>
    [...pagesToUpload, ...pagesToDownload].filter(
      ({id}) => !unpushedPageIds.has(id) && !failureByPageId[id],
    ),
);

const NO_PAGES: MemberPage[] = [];

/** Lists the pages that can be transferred now, uploads first. */
export const selectTransferQueue = (state: RootState): MemberPage[] =>
  state.pageFiles.isLoaded &&
  selectIsOnline(state) &&
  !selectIsSessionExpired(state)
    ? selectTransferablePages(state)
    : NO_PAGES;

export const selectNextTransfer = (
  state: RootState,
): MemberPage | undefined => {
  const queue = selectTransferQueue(state);
  const {priorityRecordId} = state.pageTransfers;
  return queue.find(page => page.recordId === priorityRecordId) ?? queue[0];
};
