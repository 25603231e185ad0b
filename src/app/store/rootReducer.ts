import {
  combineReducers,
  createAction,
  weakMapMemoize,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {accountSlice} from '../../features/account/accountSlice';
import {entitiesReducer} from '../../features/entities/entitiesSlice';
import {memberSettingsSlice} from '../../features/members/memberSettingsSlice';
import {pageDraftsSlice} from '../../features/pages/pageDraftsSlice';
import {pageFilesSlice} from '../../features/pages/pageFilesSlice';
import {pageTransfersSlice} from '../../features/pages/pageTransfersSlice';
import {remindersSlice} from '../../features/reminders/remindersSlice';
import {reminderStatusSlice} from '../../features/reminders/reminderStatusSlice';
import {syncSlice} from '../../features/sync/syncSlice';
import {syncStatusSlice} from '../../features/sync/syncStatusSlice';
import {deviceSlice} from '../../shared/store/deviceSlice';
import {stateCleared} from '../../shared/store/lifecycleActions';
import type {RootState} from '../../shared/store/types';

/** Each is stored as one value. `entities` is persisted too, in partitions. */
export const PERSISTED_SLICE_NAMES = [
  'account',
  'memberSettings',
  'pageDrafts',
  'reminders',
  'sync',
] as const;

const combinedReducer = combineReducers({
  account: accountSlice.reducer,
  device: deviceSlice.reducer,
  // A commit reduces each action twice: for the write, then for the store.
  entities: weakMapMemoize(entitiesReducer),
  memberSettings: memberSettingsSlice.reducer,
  pageDrafts: pageDraftsSlice.reducer,
  pageFiles: pageFilesSlice.reducer,
  pageTransfers: pageTransfersSlice.reducer,
  reminders: remindersSlice.reducer,
  reminderStatus: reminderStatusSlice.reducer,
  sync: syncSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
});

export const slicesHydrated =
  createAction<Partial<RootState>>('app/slicesHydrated');

export const rootReducer = (
  state: RootState | undefined,
  action: UnknownAction,
): RootState => {
  if (slicesHydrated.match(action)) {
    return combinedReducer({...state, ...action.payload}, action);
  }
  if (stateCleared.match(action)) {
    return combinedReducer({device: state?.device}, action);
  }
  return combinedReducer(state, action);
};
