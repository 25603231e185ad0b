import {createSlice} from '@reduxjs/toolkit';

type PageFilesState = {};

declare module '../../shared/store/types' {
  interface RootState {
    pageFiles: PageFilesState;
  }
}

const initialState: PageFilesState = {};

export const pageFilesSlice = createSlice({
  name: 'pageFiles',
  initialState,
  reducers: {},
});
