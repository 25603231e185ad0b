import {selectIsOnline} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {selectIsSessionExpired} from '../account/accountSlice';
import {selectRejectedChanges} from './rejectedChanges';
import {selectHasSyncFailed, selectUnsentChangeCount} from './selectors';

export type BackupStatus =
  | 'sessionExpired'
  | 'rejected'
  | 'offline'
  | 'failing'
  | 'sending'
  | 'backedUp';

export const selectBackupStatus = (state: RootState): BackupStatus => {
  if (selectIsSessionExpired(state)) {
    return 'sessionExpired';
  }
  if (selectRejectedChanges(state).length > 0) {
    return 'rejected';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectHasSyncFailed(state)) {
    return 'failing';
  }
  return selectUnsentChangeCount(state) > 0 ? 'sending' : 'backedUp';
};
