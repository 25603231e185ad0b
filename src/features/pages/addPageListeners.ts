import {isAnyOf} from '@reduxjs/toolkit';
import {selectIsOnline, selectNow} from '../../shared/store/deviceSlice';
import {
  appForegrounded,
  stateCleared,
  stateLoaded,
} from '../../shared/store/lifecycleActions';
import type {
  AppThunk,
  RootState,
  StartListening,
} from '../../shared/store/types';
import {MINUTE_MS} from '../../shared/time';
import {selectUser} from '../account/accountSlice';
import {
  deletePageFile,
  loadPageFiles,
  selectUnreferencedFile,
} from './pageFiles';
import {transientFailuresCleared} from './pageTransfersSlice';
import {transferPage} from './transferPage';
import {selectNextTransfer} from './transferQueue';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

const selectRetryIntervalIndex = (state: RootState): number =>
  Math.floor(selectNow(state) / RETRY_INTERVAL_MS);

/** Processes one item at a time for as long as `selectNextItem` returns one. */
const addQueueListener = <Item>(
  startListening: StartListening,
  selectNextItem: (state: RootState) => Item | undefined,
  processItem: (item: Item) => AppThunk,
) => {
  let isProcessing = false;
  startListening({
    predicate: (_action, state) =>
      !isProcessing && selectNextItem(state) !== undefined,
    effect: async (_action, {dispatch, getState}) => {
      isProcessing = true;
      try {
        // A commit dispatches its actions one by one; this waits for the last of them.
        await Promise.resolve();
        let item = selectNextItem(getState());
        while (item !== undefined) {
          await dispatch(processItem(item));
          item = selectNextItem(getState());
        }
      } finally {
        isProcessing = false;
      }
    },
  });
};

export const addPageListeners = (startListening: StartListening): void => {
  // After stateCleared no row refers to any listed file, so all of them are deleted.
  startListening({
    matcher: isAnyOf(stateLoaded, stateCleared),
    effect: async (_action, {dispatch, extra}) => {
      await dispatch(loadPageFiles());
      await extra.services.fileSharer.deleteSharedCopies();
    },
  });

  // Retries a failed listing. The clock also ticks before the rows are loaded, when every listed
  // file would be deleted as unreferenced, so a tick counts only once there is a user.
  startListening({
    predicate: (action, state, previousState) =>
      !state.pageFiles.isLoaded &&
      (appForegrounded.match(action) ||
        (selectUser(state) !== null &&
          selectNow(state) !== selectNow(previousState))),
    effect: (_action, {dispatch}) => dispatch(loadPageFiles()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      (selectIsOnline(state) && !selectIsOnline(previousState)) ||
      selectRetryIntervalIndex(state) !==
        selectRetryIntervalIndex(previousState),
    effect: (_action, {dispatch}) => {
      dispatch(transientFailuresCleared());
    },
  });

  addQueueListener(startListening, selectNextTransfer, transferPage);
  addQueueListener(startListening, selectUnreferencedFile, deletePageFile);
};
