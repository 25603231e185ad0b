import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootState} from '../../shared/store/types';

/** An in-memory index of the page files on this phone. */
type PageFilesState = {
  isLoaded: boolean;
  uriByPageId: Record<string, string>;
};

declare module '../../shared/store/types' {
  interface RootState {
    pageFiles: PageFilesState;
  }
}

const initialState: PageFilesState = {
  isLoaded: false,
  uriByPageId: {},
};

export const pageFilesSlice = createSlice({
  name: 'pageFiles',
  initialState,
  reducers: {
    pageFilesLoaded: (
      state,
      {payload}: PayloadAction<Record<string, string>>,
    ) => {
      state.isLoaded = true;
      state.uriByPageId = {...payload, ...state.uriByPageId};
    },
    pageFileStored: (
      state,
      {payload}: PayloadAction<{pageId: string; uri: string}>,
    ) => {
      state.uriByPageId[payload.pageId] = payload.uri;
    },
    pageFileDeleted: (state, {payload}: PayloadAction<string>) => {
      delete state.uriByPageId[payload];
    },
  },
});

export const {pageFilesLoaded, pageFileStored, pageFileDeleted} =
  pageFilesSlice.actions;

export const selectPageUris = (state: RootState): Record<string, string> =>
  state.pageFiles.uriByPageId;

/** Returns undefined while the page's file is not on this phone. */
export const selectPageUri = (
  state: RootState,
  pageId: string,
): string | undefined => state.pageFiles.uriByPageId[pageId];
