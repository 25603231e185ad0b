import {QueryObserver} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import type {AppDispatch, AppThunk} from '../../shared/store/types';
import {MINUTE_MS} from '../../shared/time';
import {getRetryDelayMs} from './getRetryDelayMs';
import {runSync} from './runSync';

// Covers a WebSocket that a network blocks or drops silently.
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

type SyncQuery = {
  queryKey: string[];
  queryFn: () => Promise<null>;
  retry: false;
  gcTime: number;
};

/** TanStack Query runs one fetch per key at a time, so runs never overlap. */
export const createSyncQuery = (dispatch: AppDispatch): SyncQuery => ({
  queryKey: ['sync'],
  queryFn: () => dispatch(runSync()).then(() => null),
  // `refetchInterval` provides the backoff. A `retry` delay would make "Back up now" wait for it.
  retry: false,
  gcTime: Infinity,
});

/** Repeats the sync, with backoff after a failure, until `signal` aborts. */
export const scheduleSyncRuns =
  (signal: AbortSignal): AppThunk<void> =>
  (dispatch, getState, {queryClient}) => {
    const observer = new QueryObserver(queryClient, {
      ...createSyncQuery(dispatch),
      refetchOnMount: false,
      refetchOnWindowFocus: false,
      refetchInterval: () => {
        const {consecutiveFailureCount} = getState().syncStatus;
        return consecutiveFailureCount > 0
          ? getRetryDelayMs(consecutiveFailureCount)
          : POLL_INTERVAL_MS;
      },
    });
    signal.addEventListener('abort', observer.subscribe(noop));
  };
