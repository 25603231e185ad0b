import {noop} from 'es-toolkit';
import type {AppThunk} from '../../shared/store/types';
import {createSyncQuery} from './syncQuery';

/**
 * Sends every unsent change and pulls the server's. Rejects when offline, when the session has
 * expired and when any part fails. A mutation that the server rejects does not make it reject.
 */
export const syncNow =
  (): AppThunk =>
  async (dispatch, _getState, {persistence, queryClient}) => {
    await persistence.loadState();
    const query = createSyncQuery(dispatch);
    const {queryKey} = query;
    // A run in progress may have missed the caller's change. All who wait here share the next run.
    if (queryClient.isFetching({queryKey}) > 0) {
      await queryClient.query(query).catch(noop);
    }
    // Otherwise the last run would count as fresh after the phone's clock is set back.
    queryClient.invalidateQueries({queryKey, refetchType: 'none'});
    await queryClient.query(query);
  };

/** For a caller that does not wait. The outcome is recorded in `syncStatus`. */
export const requestSync = (): AppThunk => dispatch =>
  dispatch(syncNow()).catch(noop);
