import {createSlice} from '@reduxjs/toolkit';

type SyncState = {hasCompletedFirstSync: boolean};

declare module '../../shared/store/types' {
  interface RootState {
    sync: SyncState;
  }
}

const initialState: SyncState = {hasCompletedFirstSync: false};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    firstSyncCompleted: state => {
      state.hasCompletedFirstSync = true;
    },
  },
});

export const {firstSyncCompleted} = syncSlice.actions;
