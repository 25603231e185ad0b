import {MutationObserver} from '@tanstack/react-query';
import {shallowEqual} from 'react-redux';
import {ApiError, NetworkError} from '../../shared/api/errors';
import type {AppThunk} from '../../shared/store/types';
import {selectPageUri} from './pageFilesSlice';
import {downloadPage, uploadPage} from './pageRequests';
import {
  transferEnded,
  transferFailed,
  transferProgressed,
  type TransferFailure,
} from './pageTransfersSlice';
import type {MemberPage} from './selectAllPages';
import {selectNextTransfer} from './transferQueue';

/** TanStack Query waits 1, 2, 4 and 8 seconds before them. */
const MAX_RETRY_COUNT = 4;

const FAILURES_BY_STATUS: Record<number, TransferFailure> = {
  409: 'quotaExceeded',
  413: 'tooLarge',
  415: 'unsupportedType',
};

const classifyError = (error: unknown): TransferFailure =>
  (error instanceof ApiError && FAILURES_BY_STATUS[error.status]) ||
  'transient';

/**
 * Uploads a page whose file is on this phone, and downloads any other. A page that is no longer next
 * (offline, session expired, deleted, another record opened) is not retried and has not failed.
 */
export const transferPage =
  (page: MemberPage): AppThunk =>
  async (dispatch, getState, {queryClient, services}) => {
    // Unlinking changes a page's memberId and storageKey, which queues it anew.
    const isNextTransfer = () =>
      shallowEqual(selectNextTransfer(getState()), page);

    const reportProgress = (fraction: number) => {
      dispatch(transferProgressed({pageId: page.id, fraction}));
    };

    const attemptTransfer = async () => {
      if (!isNextTransfer()) {
        return;
      }
      reportProgress(0);
      const uri = selectPageUri(getState(), page.id);
      await dispatch(
        uri
          ? uploadPage(page, uri, reportProgress)
          : downloadPage(page, reportProgress),
      );
    };

    const observer = new MutationObserver(queryClient, {
      mutationFn: attemptTransfer,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT &&
        classifyError(error) === 'transient' &&
        isNextTransfer(),
      gcTime: 0,
    });

    try {
      await observer.mutate();
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof NetworkError)) {
        services.crashReporter.reportError(error);
      }
      if (isNextTransfer()) {
        dispatch(
          transferFailed({pageId: page.id, failure: classifyError(error)}),
        );
      }
    } finally {
      observer.reset();
      dispatch(transferEnded());
    }
  };
