import type {MiddlewareAPI} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../../shared/services/deviceServices';
import {refreshDeviceState} from '../../shared/store/deviceSlice';
import {stateCleared, stateLoaded} from '../../shared/store/lifecycleActions';
import type {
  AppDispatch,
  Persistence,
  RootState,
} from '../../shared/store/types';
import {rootReducer, slicesHydrated} from './rootReducer';
import {
  clearStoredState,
  readStoredState,
  writeStateChanges,
} from './storedState';

export const createPersistence = (
  storage: KeyValueStorage,
  getStore: () => MiddlewareAPI<AppDispatch, RootState>,
): Persistence => {
  const mutex = new Mutex();
  let isLoaded = false;

  return {
    loadState: () =>
      mutex.runExclusive(async () => {
        const {dispatch, getState} = getStore();
        dispatch(refreshDeviceState());
        if (!isLoaded) {
          dispatch(slicesHydrated(await readStoredState(storage, getState())));
          isLoaded = true;
          dispatch(stateLoaded());
        }
      }),

    commit: createActions =>
      mutex.runExclusive(async () => {
        if (!isLoaded) {
          throw new Error('commit was called before loadState succeeded');
        }
        const {dispatch, getState} = getStore();
        const state = getState();
        const actions = createActions(state);
        await writeStateChanges(
          storage,
          state,
          actions.reduce(rootReducer, state),
        );
        dispatch(refreshDeviceState());
        actions.forEach(action => dispatch(action));
      }),

    clearState: () =>
      mutex.runExclusive(async () => {
        await clearStoredState(storage);
        getStore().dispatch(stateCleared());
      }),
  };
};
