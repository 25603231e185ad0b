import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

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
  /** The record that was opened last, whose pages are transferred first. */
  priorityRecordId: string | null;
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
  priorityRecordId: null,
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
      state.failureByPageId[payload.pageId] = payload.failure;
    },
    transferRetried: (state, {payload}: PayloadAction<string>) => {
      delete state.failureByPageId[payload];
    },
    transientFailuresCleared: state => {
      for (const [pageId, failure] of Object.entries(state.failureByPageId)) {
        if (failure === 'transient') {
          delete state.failureByPageId[pageId];
        }
      }
    },
    recordPrioritized: (state, {payload}: PayloadAction<string>) => {
      state.priorityRecordId = payload;
    },
  },
});

export const {
  transferProgressed,
  transferEnded,
  pageUploaded,
  transferFailed,
  transferRetried,
  transientFailuresCleared,
  recordPrioritized,
} = pageTransfersSlice.actions;
