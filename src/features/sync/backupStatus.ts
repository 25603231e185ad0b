import {createSelector} from '@reduxjs/toolkit';
import {selectIsOnline} from '../../shared/store/deviceSlice';
import type {AppThunk, RootState} from '../../shared/store/types';
import {selectIsSessionExpired} from '../account/accountSlice';
import {transientFailuresCleared} from '../pages/pageTransfersSlice';
import {selectAllPages} from '../pages/selectAllPages';
import {selectPendingUploadCount} from '../pages/transferQueue';
import {selectRejectedChanges} from './rejectedChanges';
import {selectHasSyncFailed, selectUnsentChangeCount} from './selectors';
import {syncNow} from './syncNow';

export type BackupStatus =
  | 'sessionExpired'
  | 'rejected'
  | 'pageRejected'
  | 'offline'
  | 'failing'
  | 'sending'
  | 'backedUp';

const selectUploadFailures = createSelector(
  [selectAllPages, (state: RootState) => state.pageTransfers.failureByPageId],
  (pages, failureByPageId) =>
    pages
      .filter(page => page.storageKey === null)
      .flatMap(page => failureByPageId[page.id] ?? []),
);

export const selectBackupStatus = (state: RootState): BackupStatus => {
  const uploadFailures = selectUploadFailures(state);
  if (selectIsSessionExpired(state)) {
    return 'sessionExpired';
  }
  if (selectRejectedChanges(state).length > 0) {
    return 'rejected';
  }
  if (uploadFailures.some(failure => failure !== 'transient')) {
    return 'pageRejected';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectHasSyncFailed(state) || uploadFailures.length > 0) {
    return 'failing';
  }
  const unsentCount =
    selectUnsentChangeCount(state) + selectPendingUploadCount(state);
  return unsentCount > 0 ? 'sending' : 'backedUp';
};

/** Resolves once the rows are synced, when pages may still be uploading. */
export const retryBackup =
  (): AppThunk<Promise<BackupStatus>> => async (dispatch, getState) => {
    dispatch(transientFailuresCleared());
    await dispatch(syncNow());
    return selectBackupStatus(getState());
  };
