import {weakMapMemoize} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {isEqual} from 'es-toolkit';
import type {AppThunk, ThunkExtra} from '../../shared/store/types';
import {notifyLowStock} from './lowStockNotifications';
import {selectReminderSound} from './remindersSlice';
import {
  permissionsChanged,
  scheduleStatusChanged,
  selectReminderPermissions,
  selectScheduleStatus,
  type ScheduleStatus,
} from './reminderStatusSlice';
import {updateDisplayedNotifications} from './updateDisplayedNotifications';
import {updatePendingRequests} from './updatePendingRequests';

type RunQueue = {
  mutex: Mutex;
  /** The run that has not started yet. Every caller until then shares it. */
  nextRun: Promise<void> | null;
  shouldRecreateAll: boolean;
};

const FAILED_STATUS: ScheduleStatus = {period: null, hasFailed: true};

// One per store. On Android a listed request can outlive its alarm, so the first run of a
// process recreates all of them.
const getRunQueue = weakMapMemoize((_extra: ThunkExtra): RunQueue => ({
  mutex: new Mutex(),
  nextRun: null,
  shouldRecreateAll: true,
}));

/** Resolves to true when a permission has changed. */
const refreshPermissions =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {services}) => {
    const permissions = await services.reminderScheduler.getPermissions(
      selectReminderSound(getState()),
    );
    if (isEqual(permissions, selectReminderPermissions(getState()))) {
      return false;
    }
    dispatch(permissionsChanged(permissions));
    return true;
  };

/** A failed step is reported, and the later steps still run. */
const runReconciliation =
  (shouldRecreateAll: boolean): AppThunk =>
  async (dispatch, getState, {services}) => {
    const reportError = (error: unknown): undefined => {
      services.crashReporter.reportError(error);
    };
    const hasPermissionChanged =
      await dispatch(refreshPermissions()).catch(reportError);
    // Android lists a request even when setting its alarm has failed.
    const isRetry = selectScheduleStatus(getState())?.hasFailed;
    const status =
      (await dispatch(
        updatePendingRequests(
          hasPermissionChanged || isRetry || shouldRecreateAll,
        ),
      ).catch(reportError)) ?? FAILED_STATUS;
    if (!isEqual(status, selectScheduleStatus(getState()))) {
      dispatch(scheduleStatusChanged(status));
    }
    await dispatch(updateDisplayedNotifications()).catch(reportError);
    await dispatch(notifyLowStock()).catch(reportError);
  };

/**
 * Makes the phone's notifications match the store, one run at a time. Never rejects. The stored
 * state must be loaded first, since an empty store cancels every request.
 */
export const reconcileNotifications =
  ({shouldRecreateAll = false} = {}): AppThunk =>
  (dispatch, _getState, extra) => {
    const queue = getRunQueue(extra);
    queue.shouldRecreateAll ||= shouldRecreateAll;
    queue.nextRun ??= queue.mutex.runExclusive(() => {
      const run = runReconciliation(queue.shouldRecreateAll);
      queue.nextRun = null;
      queue.shouldRecreateAll = false;
      return dispatch(run);
    });
    return queue.nextRun;
  };
