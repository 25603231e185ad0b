import {createSelector} from '@reduxjs/toolkit';
import {sumBy} from 'es-toolkit';
import {selectIsOnline} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {selectIsSessionExpired, selectUser} from '../account/accountSlice';
import type {QueuedMutation} from '../entities/entitiesState';
import {getRowId} from '../entities/mutationResults';
import {selectMemberDataById, selectMutationQueue} from '../entities/selectors';

export const selectCanSync = (state: RootState): boolean =>
  selectUser(state) !== null &&
  !selectIsSessionExpired(state) &&
  selectIsOnline(state);

/** True once the member list and every member have been pulled on this phone. */
export const selectHasCompletedFirstSync = (state: RootState): boolean =>
  state.sync.hasCompletedFirstSync;

export const selectIsSyncing = (state: RootState): boolean =>
  state.syncStatus.activeRunId !== null;

/** True from a failed run until one succeeds. Being offline is not a failure. */
export const selectHasSyncFailed = (state: RootState): boolean =>
  state.syncStatus.consecutiveFailureCount > 0;

/** The pulled fraction of the known members' changes, from 0 to 1. */
export const selectRestoreProgress = (state: RootState): number => {
  const members = Object.values(selectMemberDataById(state));
  const totalCount = sumBy(members, data => data.member.version);
  const pulledCount = sumBy(members, data => data.syncedVersion);
  return totalCount === 0 ? 0 : Math.min(pulledCount / totalCount, 1);
};

const getChangeKey = (entry: QueuedMutation): string => {
  const {mutation, memberId, subject} = entry;
  const isAnswer =
    'entityType' in mutation && mutation.entityType === 'doseEvents';
  const isRefill =
    mutation.operation === 'create' &&
    mutation.entityType === 'stockEntries' &&
    mutation.row.reason === 'refill';
  return `${memberId}/${isAnswer || isRefill ? getRowId(entry) : subject.id}`;
};

/**
 * Counts each answer, refill, medicine, record and person once, however many rows it has, and the
 * user's profile as one more. Includes rejected changes.
 */
export const selectUnsentChangeCount = createSelector(
  [selectMutationQueue, (state: RootState) => state.account.pendingUserUpdate],
  (mutationQueue, pendingUserUpdate): number =>
    new Set(mutationQueue.map(getChangeKey)).size + (pendingUserUpdate ? 1 : 0),
);
