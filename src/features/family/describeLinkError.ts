import {ApiError} from '../../shared/api/errors';
import {i18n} from '../../shared/i18n';
import {describeRequestError} from '../../shared/i18n/describeRequestError';
import {SyncInterruptedError} from '../sync/syncRun';
import {PendingUploadError} from './linking';

export const describeLinkError = (error: unknown): string => {
  if (error instanceof SyncInterruptedError) {
    return i18n.t('family:error.notConnected');
  }
  if (error instanceof PendingUploadError) {
    return i18n.t('family:error.pendingUpload');
  }
  const code = error instanceof ApiError ? error.code : null;
  switch (code) {
    case 'family_code_invalid':
    case 'own_family_code':
    case 'already_linked':
    case 'not_found':
      return i18n.t(`family:error.${code}`);
    default:
      return describeRequestError(error);
  }
};
