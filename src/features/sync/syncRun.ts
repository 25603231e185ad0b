import type {Api} from '../../shared/api/createApi';
import type {
  Persistence,
  RootState,
  ThunkExtra,
} from '../../shared/store/types';
import {selectCanSync} from './selectors';

/** The phone is offline, the session has expired or the user has signed out. */
export class SyncInterruptedError extends Error {
  constructor() {
    super('sync requires a connection and an active session');
    this.name = 'SyncInterruptedError';
  }
}

/** One run's access to the store and the server. Each method throws after a sign-out. */
export type SyncRun = {
  getState: () => RootState;
  /** Also throws while offline or with an expired session, so call it for each request. */
  getClient: () => Api['client'];
  commit: Persistence['commit'];
};

export const createSyncRun = (
  runId: string,
  getState: () => RootState,
  {api, persistence}: ThunkExtra,
): SyncRun => {
  const requireActiveRun = (state: RootState): RootState => {
    if (state.syncStatus.activeRunId !== runId) {
      throw new SyncInterruptedError();
    }
    return state;
  };
  return {
    getState: () => requireActiveRun(getState()),
    getClient: () => {
      if (!selectCanSync(requireActiveRun(getState()))) {
        throw new SyncInterruptedError();
      }
      return api.client;
    },
    commit: createActions =>
      persistence.commit(state => createActions(requireActiveRun(state))),
  };
};
