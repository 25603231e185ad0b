import {MINUTE_MS} from '../../shared/time';

const FIRST_RETRY_DELAY_MS = 1000;

/** Doubles with each consecutive failure, up to one minute. */
export const getRetryDelayMs = (failureCount: number): number =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MINUTE_MS);
