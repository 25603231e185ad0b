import {ApiError, NetworkError} from '../api/errors';
import {i18n} from '.';

/** Returns the user-facing message for a failure that any request can have. */
export const describeRequestError = (error: unknown): string => {
  if (error instanceof NetworkError) {
    return i18n.t('requestError.noConnection');
  }
  switch (error instanceof ApiError && error.status) {
    case 401:
      return i18n.t('requestError.sessionExpired');
    case 429:
      return i18n.t('requestError.rateLimited');
    default:
      return i18n.t('requestError.unknown');
  }
};
