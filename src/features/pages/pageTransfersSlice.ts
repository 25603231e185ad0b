import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {changesReceived} from '../entities/entitiesSlice';

/** Only `transient` is retried without the user asking. */
export type TransferFailure =
  'transient' | 'tooLarge' | 'unsupportedType' | 'quotaExceeded';

/**
 * In memory only. The work to do is derived from the page rows and the files on this phone, so a
 * restart resumes it, and an upload is idempotent.
 */
type PageTransfersState = {
  activeTransfer: {pageId: string; fraction: number} | null;
  /** Covers the time between an upload and the pull that brings the row's `storageKey`. */
  isUploadedByPageId: Record<string, boolean>;
  failureByPageId: Record<string, TransferFailure>;
  /** Outlives a cleared failure, so that a page that keeps failing cannot starve the others. */
  failureCountByPageId: Record<string, number>;
  /** Transferred first: the pages of the record that was opened last, each until it fails. */
  priorityPageIds: string[];
};

declare module '../../shared/store/types' {
  interface RootState {
    pageTransfers: PageTransfersState;
  }
}

const initialState: PageTransfersState = {
  activeTransfer: null,
  isUploadedByPageId: {},
  failureByPageId: {},
  failureCountByPageId: {},
  priorityPageIds: [],
};

export const pageTransfersSlice = createSlice({
  name: 'pageTransfers',
  initialState,
  reducers: {
    transferProgressed: (
      state,
      {payload}: PayloadAction<{pageId: string; fraction: number}>,
    ) => {
      state.activeTransfer = payload;
    },
    transferEnded: state => {
      state.activeTransfer = null;
    },
    pageUploaded: (state, {payload}: PayloadAction<string>) => {
      state.isUploadedByPageId[payload] = true;
    },
    transferFailed: (
      state,
      {payload}: PayloadAction<{pageId: string; failure: TransferFailure}>,
    ) => {
      const {pageId, failure} = payload;
      state.failureByPageId[pageId] = failure;
      state.failureCountByPageId[pageId] =
        (state.failureCountByPageId[pageId] ?? 0) + 1;
      state.priorityPageIds = state.priorityPageIds.filter(id => id !== pageId);
    },
    transferRetried: (state, {payload}: PayloadAction<string>) => {
      delete state.failureByPageId[payload];
      state.priorityPageIds.push(payload);
    },
    transientFailuresCleared: state => {
      for (const [pageId, failure] of Object.entries(state.failureByPageId)) {
        if (failure === 'transient') {
          delete state.failureByPageId[pageId];
        }
      }
    },
    pagesPrioritized: (state, {payload}: PayloadAction<string[]>) => {
      state.priorityPageIds = payload;
    },
  },
  // A member and its copy share page ids, and the other one may still need the upload.
  extraReducers: builder =>
    builder.addCase(changesReceived, (state, {payload}) => {
      for (const {id, storageKey} of payload.rows.recordPages) {
        if (storageKey !== null) {
          delete state.isUploadedByPageId[id];
        }
      }
    }),
});

export const {
  transferProgressed,
  transferEnded,
  pageUploaded,
  transferFailed,
  transferRetried,
  transientFailuresCleared,
  pagesPrioritized,
} = pageTransfersSlice.actions;
