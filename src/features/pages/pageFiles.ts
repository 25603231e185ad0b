import {createSelector} from '@reduxjs/toolkit';
import type {AppThunk, RootState} from '../../shared/store/types';
import type {DraftPage} from '../records/saveRecord';
import {
  pageFileDeleted,
  pageFilesLoaded,
  pageFileStored,
  selectPageUris,
} from './pageFilesSlice';
import {getPageFileName, parsePageId} from './pageFileTypes';
import {selectAllPages} from './selectAllPages';

type PageFile = {pageId: string; uri: string};

export const loadPageFiles =
  (): AppThunk =>
  async (dispatch, _getState, {services}) => {
    const files = await services.pageFileStorage.listFiles();
    dispatch(
      pageFilesLoaded(
        Object.fromEntries(
          files.map(({name, uri}) => [parsePageId(name), uri]),
        ),
      ),
    );
  };

export const storePageFile =
  (page: DraftPage, temporaryUri: string): AppThunk =>
  async (dispatch, _getState, {services}) => {
    const uri = await services.pageFileStorage.storeFile(
      temporaryUri,
      getPageFileName(page),
    );
    dispatch(pageFileStored({pageId: page.id, uri}));
  };

/** A file that cannot be deleted leaves the index too, and is found again at the next launch. */
export const deletePageFile =
  ({pageId, uri}: PageFile): AppThunk =>
  async (dispatch, _getState, {services}) => {
    try {
      await services.pageFileStorage.deleteFile(uri);
    } catch (error) {
      services.crashReporter.reportError(error);
    }
    dispatch(pageFileDeleted(pageId));
  };

const selectReferencedPageIds = createSelector(
  [selectAllPages, (state: RootState) => state.pageDrafts.entryByPageId],
  (pages, draftEntryByPageId) =>
    new Set([
      ...pages.map(page => page.id),
      ...Object.keys(draftEntryByPageId),
    ]),
);

/** Returns a file that neither a draft nor a row, unsent and rejected ones included, needs. */
export const selectUnreferencedFile = createSelector(
  [selectPageUris, selectReferencedPageIds],
  (uriByPageId, referencedPageIds): PageFile | undefined =>
    Object.entries(uriByPageId)
      .map(([pageId, uri]) => ({pageId, uri}))
      .find(({pageId}) => !referencedPageIds.has(pageId)),
);
