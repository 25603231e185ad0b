import {addListener} from '@reduxjs/toolkit';
import type {AppThunk} from '../../shared/store/types';
import {transferFailed} from './pageTransfersSlice';
import {selectTransferQueue} from './transferQueue';

/**
 * Resolves when no upload of `memberId`, or of any member without it, is queued. It also resolves
 * at the first failure, because failed pages are queued again and the queue might never empty.
 */
export const waitForUploads =
  (memberId?: string): AppThunk =>
  async (dispatch, getState) => {
    const isUploading = () =>
      selectTransferQueue(getState()).some(
        page =>
          page.storageKey === null && (!memberId || page.memberId === memberId),
      );
    if (isUploading()) {
      await new Promise<void>(resolve =>
        dispatch(
          addListener({
            predicate: action => transferFailed.match(action) || !isUploading(),
            effect: (_action, {unsubscribe}) => {
              unsubscribe();
              resolve();
            },
          }),
        ),
      );
    }
  };
