import {createSelector} from '@reduxjs/toolkit';
import {minBy} from 'es-toolkit';
import {selectIsOnline} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {selectIsSessionExpired} from '../account/accountSlice';
import {selectMutationQueue} from '../entities/selectors';
import {selectPageUris} from './pageFilesSlice';
import {selectAllPages, type MemberPage} from './selectAllPages';

// Until the files are listed, any page without a storageKey may be the only copy.
export const selectPagesToUpload = createSelector(
  [
    selectAllPages,
    (state: RootState) => state.pageFiles,
    (state: RootState) => state.pageTransfers.isUploadedByPageId,
  ],
  (pages, {isLoaded, uriByPageId}, isUploadedByPageId) =>
    pages.filter(
      ({id, storageKey}) =>
        storageKey === null &&
        !isUploadedByPageId[id] &&
        (id in uriByPageId || !isLoaded),
    ),
);

/** Counts the pages whose only copy is on this phone, failed ones included. */
export const selectPendingUploadCount = (state: RootState): number =>
  selectPagesToUpload(state).length;

export const selectHasPendingUpload = (
  state: RootState,
  memberId: string,
): boolean =>
  selectPagesToUpload(state).some(page => page.memberId === memberId);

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

export const selectNextTransfer = createSelector(
  [
    selectTransferQueue,
    (state: RootState) => state.pageTransfers.priorityPageIds,
    (state: RootState) => state.pageTransfers.failureCountByPageId,
  ],
  (queue, priorityPageIds, failureCountByPageId): MemberPage | undefined =>
    queue.find(({id}) => priorityPageIds.includes(id)) ??
    minBy(queue, ({id}) => failureCountByPageId[id] ?? 0),
);
