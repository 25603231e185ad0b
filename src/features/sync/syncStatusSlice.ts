import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type SyncStatusState = {
  /** Only this run may send requests and commit responses. Signing out resets it. */
  activeRunId: string | null;
  consecutiveFailureCount: number;
};

type RunOutcome = 'succeeded' | 'failed' | 'interrupted';

declare module '../../shared/store/types' {
  interface RootState {
    syncStatus: SyncStatusState;
  }
}

const initialState: SyncStatusState = {
  activeRunId: null,
  consecutiveFailureCount: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStarted: (state, {payload}: PayloadAction<{runId: string}>) => {
      state.activeRunId = payload.runId;
    },
    syncEnded: (
      state,
      {payload}: PayloadAction<{runId: string; outcome: RunOutcome}>,
    ) => {
      if (state.activeRunId !== payload.runId) {
        return;
      }
      state.activeRunId = null;
      if (payload.outcome === 'succeeded') {
        state.consecutiveFailureCount = 0;
      } else if (payload.outcome === 'failed') {
        state.consecutiveFailureCount += 1;
      }
    },
  },
});

export const {syncStarted, syncEnded} = syncStatusSlice.actions;
