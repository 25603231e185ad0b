import {ApiError} from '../../shared/api/errors';
import type {Schemas} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {describeRequestError} from '../../shared/i18n/describeRequestError';
import {DifferentAccountError} from './signIn';

const t = i18n.getFixedT(null, 'account');

/** Returns the user-facing message for a failure to request or to verify a code. */
export const describeSignInError = (
  error: unknown,
  channel: Schemas['Channel'],
): string => {
  if (error instanceof DifferentAccountError) {
    return t('error.differentAccount');
  }
  const code = error instanceof ApiError ? error.code : null;
  switch (code) {
    case 'invalid_destination':
    case 'invalid_request':
      return t(`contact.${channel}.invalid`);
    case 'code_wrong':
    case 'code_expired':
    case 'code_exhausted':
    case 'too_many_failures':
    case 'delivery_failed':
    case 'phone_disabled':
    case 'contact_in_use':
      return t(`error.${code}`);
    default:
      return describeRequestError(error);
  }
};
