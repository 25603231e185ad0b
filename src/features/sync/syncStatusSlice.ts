import {createSlice} from '@reduxjs/toolkit';

type SyncStatusState = {};

declare module '../../shared/store/types' {
  interface RootState {
    syncStatus: SyncStatusState;
  }
}

const initialState: SyncStatusState = {};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {},
});
