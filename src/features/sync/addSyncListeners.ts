import {isAnyOf} from '@reduxjs/toolkit';
import {
  appBackgrounded,
  appForegrounded,
} from '../../shared/store/lifecycleActions';
import type {StartListening} from '../../shared/store/types';
import {signedIn, userUpdated} from '../account/accountSlice';
import {
  memberCreated,
  memberDeleted,
  mutationsQueued,
  rejectionsDiscarded,
  rejectionsRetried,
} from '../entities/entitiesSlice';
import {pageUploaded} from '../pages/pageTransfersSlice';
import {receiveLiveUpdates} from './receiveLiveUpdates';
import {selectCanSync} from './selectors';
import {requestSync} from './syncNow';
import {scheduleSyncRuns} from './syncQuery';

const isSyncTrigger = isAnyOf(
  appForegrounded,
  memberCreated,
  memberDeleted,
  mutationsQueued,
  pageUploaded,
  rejectionsDiscarded,
  rejectionsRetried,
  signedIn,
  userUpdated,
);

const isVisibilityChange = isAnyOf(appForegrounded, appBackgrounded);

export const addSyncListeners = (startListening: StartListening): void => {
  startListening({
    predicate: (action, state, previousState) =>
      selectCanSync(state) &&
      (isSyncTrigger(action) || !selectCanSync(previousState)),
    effect: (_action, {dispatch}) => dispatch(requestSync()),
  });

  // Timers and the WebSocket exist only in the foreground.
  let isForeground = false;
  let controller = new AbortController();
  startListening({
    predicate: (action, state, previousState) =>
      isVisibilityChange(action) ||
      selectCanSync(state) !== selectCanSync(previousState),
    effect: async (action, {dispatch, getState}) => {
      if (isVisibilityChange(action)) {
        isForeground = appForegrounded.match(action);
      }
      controller.abort();
      if (isForeground && selectCanSync(getState())) {
        controller = new AbortController();
        dispatch(scheduleSyncRuns(controller.signal));
        await dispatch(receiveLiveUpdates(controller.signal));
      }
    },
  });
};
