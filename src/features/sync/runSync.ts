import {nanoid} from '@reduxjs/toolkit';
import {ApiError, NetworkError} from '../../shared/api/errors';
import type {AppThunk, RootState} from '../../shared/store/types';
import {listMemberQueue} from '../entities/entitiesState';
import {selectMemberData} from '../entities/selectors';
import {pullChanges} from './pullChanges';
import {listLocalMemberIds, pullMemberList} from './pullMemberList';
import {listSendableEntries, pushMutations} from './pushMutations';
import {selectCanSync, selectHasCompletedFirstSync} from './selectors';
import {createSyncRun, SyncInterruptedError, type SyncRun} from './syncRun';
import {firstSyncCompleted} from './syncSlice';
import {syncEnded, syncStarted} from './syncStatusSlice';
import {syncUser} from './syncUser';

/** Unlike `Promise.all`, rejects only after every task has ended. */
const waitForAll = async (tasks: Promise<void>[]): Promise<void> => {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
};

const needsSync = (state: RootState, memberId: string): boolean => {
  const data = selectMemberData(state, memberId);
  return (
    listSendableEntries(state, memberId).length > 0 ||
    data?.syncedVersion !== data?.member.version ||
    // A pull tells the other account when this phone was last up to date.
    Boolean(data?.member.link)
  );
};

const isCreationQueued = (state: RootState, memberId: string): boolean =>
  listMemberQueue(state.entities, memberId).some(
    ({mutation}) => mutation.operation === 'createMember',
  );

const syncMember = async (run: SyncRun, memberId: string): Promise<void> => {
  try {
    await pushMutations(run, memberId);
  } finally {
    // A push that keeps failing must not withhold another phone's schedule change.
    if (!isCreationQueued(run.getState(), memberId)) {
      await pullChanges(run, memberId);
    }
  }
};

const syncMembers = async (run: SyncRun): Promise<void> => {
  await pullMemberList(run);
  const state = run.getState();
  await waitForAll(
    listLocalMemberIds(state)
      .filter(memberId => needsSync(state, memberId))
      .map(memberId => syncMember(run, memberId)),
  );
  if (!selectHasCompletedFirstSync(state)) {
    await run.commit(() => [firstSyncCompleted()]);
  }
};

/** One attempt to push and pull everything. Use `syncNow`, which keeps runs from overlapping. */
export const runSync = (): AppThunk => async (dispatch, getState, extra) => {
  if (!selectCanSync(getState())) {
    throw new SyncInterruptedError();
  }
  const runId = nanoid();
  const run = createSyncRun(runId, getState, extra);
  dispatch(syncStarted({runId}));
  try {
    await waitForAll([syncMembers(run), syncUser(run)]);
    dispatch(syncEnded({runId, outcome: 'succeeded'}));
  } catch (error) {
    const isInterrupted =
      error instanceof SyncInterruptedError || !selectCanSync(getState());
    dispatch(
      syncEnded({runId, outcome: isInterrupted ? 'interrupted' : 'failed'}),
    );
    const isRequestError =
      error instanceof ApiError || error instanceof NetworkError;
    if (!isInterrupted && !isRequestError) {
      extra.services.crashReporter.reportError(error);
    }
    throw error;
  }
};
