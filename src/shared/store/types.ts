import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';
import type {Api} from '../api/createApi';
import type {Services} from '../services/Services';

/** Each slice adds its key by declaration merging, so no feature imports from the app layer. */
export interface RootState {}

export interface Persistence {
  /**
   * Writes the state that the actions produce in one storage transaction, then dispatches them.
   * Commits run one at a time, so `createActions` sees every earlier commit. A failed write
   * rejects and changes nothing. The actions of a persisted slice are dispatched only this way.
   */
  commit(createActions: (state: RootState) => UnknownAction[]): Promise<void>;
  /** Loads the signed-in user's stored state once, and refreshes the device state on each call. */
  loadState(): Promise<void>;
  /** Removes the signed-in user's state from storage and from the store. */
  clearState(): Promise<void>;
}

export type ThunkExtra = {
  services: Services;
  api: Api;
  persistence: Persistence;
  queryClient: QueryClient;
};

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkExtra
>;
