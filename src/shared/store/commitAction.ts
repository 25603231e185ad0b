import type {UnknownAction} from '@reduxjs/toolkit';
import type {AppThunk} from './types';

/** Stores the effect of `action`, then dispatches it. */
export const commitAction =
  (action: UnknownAction): AppThunk =>
  (_dispatch, _getState, {persistence}) =>
    persistence.commit(() => [action]);
