import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {MedicalRecord} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';
import {
  memberDeleted,
  memberRemoved,
  memberReplaced,
  mutationsQueued,
} from '../entities/entitiesSlice';
import type {DraftPage} from '../records/saveRecord';
import {selectPageUris} from './pageFilesSlice';

/** Identifies a form that pages are added in. */
export type DraftForm = {
  draftId: string;
  memberId: string;
  source: MedicalRecord['source'];
  /** Undefined for a new record. */
  recordId?: string;
};

type StoredDraftPage = DraftForm & {page: DraftPage};

/** The pages that have a file but no row yet. Persisted, so that they outlive the process. */
type PageDraftsState = {entryByPageId: Record<string, StoredDraftPage>};

declare module '../../shared/store/types' {
  interface RootState {
    pageDrafts: PageDraftsState;
  }
}

const initialState: PageDraftsState = {entryByPageId: {}};

const deleteEntries = (
  {entryByPageId}: PageDraftsState,
  predicate: (entry: StoredDraftPage) => boolean,
) => {
  for (const {page} of Object.values(entryByPageId).filter(predicate)) {
    delete entryByPageId[page.id];
  }
};

export const pageDraftsSlice = createSlice({
  name: 'pageDrafts',
  initialState,
  reducers: {
    draftPageAdded: (state, {payload}: PayloadAction<StoredDraftPage>) => {
      state.entryByPageId[payload.page.id] = payload;
    },
    draftPageRemoved: (state, {payload: pageId}: PayloadAction<string>) => {
      delete state.entryByPageId[pageId];
    },
    draftDiscarded: (state, {payload: draftId}: PayloadAction<string>) =>
      deleteEntries(state, entry => entry.draftId === draftId),
  },
  extraReducers: builder =>
    builder
      // Saving replaces the entry with a row in one commit, so the file is never unreferenced.
      .addCase(mutationsQueued, (state, {payload}) => {
        for (const mutation of payload.mutations) {
          if (mutation.operation === 'create') {
            delete state.entryByPageId[mutation.row.id];
          }
        }
      })
      .addCase(memberReplaced, (state, {payload}) => {
        for (const entry of Object.values(state.entryByPageId)) {
          if (entry.memberId === payload.memberId) {
            entry.memberId = payload.replacedByMemberId;
          }
        }
      })
      .addMatcher(isAnyOf(memberDeleted, memberRemoved), (state, {payload}) =>
        deleteEntries(state, entry => entry.memberId === payload.memberId),
      ),
});

export const {draftPageAdded, draftPageRemoved, draftDiscarded} =
  pageDraftsSlice.actions;

/** In the order of adding. Omits a page whose file was never stored. */
export const selectStoredDraftPages = createSelector(
  [(state: RootState) => state.pageDrafts.entryByPageId, selectPageUris],
  (entryByPageId, uriByPageId): StoredDraftPage[] =>
    Object.values(entryByPageId).filter(({page}) => page.id in uriByPageId),
);
