import {createSlice} from '@reduxjs/toolkit';

type SyncState = {};

declare module '../../shared/store/types' {
  interface RootState {
    sync: SyncState;
  }
}

const initialState: SyncState = {};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {},
});
