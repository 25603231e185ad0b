import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {QueryClient} from '@tanstack/react-query';
import {sessionExpired} from '../../features/account/accountSlice';
import {addPageListeners} from '../../features/pages/addPageListeners';
import {addReminderListeners} from '../../features/reminders/addReminderListeners';
import {addSyncListeners} from '../../features/sync/addSyncListeners';
import {createApi} from '../../shared/api/createApi';
import type {Services} from '../../shared/services/Services';
import {deviceStateChanged} from '../../shared/store/deviceSlice';
import type {
  AppDispatch,
  RootState,
  ThunkExtra,
} from '../../shared/store/types';
import {createPersistence} from './createPersistence';
import {rootReducer} from './rootReducer';

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  extra: ThunkExtra;
};

/** Works without React, because a notification action runs with no component mounted. */
export const createStore = (services: Services): AppStore => {
  const persistence = createPersistence(services.keyValueStorage, () => store);
  const extra: ThunkExtra = {
    services,
    persistence,
    api: createApi(services.apiTransport, services.tokenStorage, () =>
      persistence.commit(() => [sessionExpired()]),
    ),
    // Callers read connectivity from the store, so TanStack Query must not pause on its own.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {networkMode: 'always'},
        mutations: {networkMode: 'always'},
      },
    }),
  };

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({
    extra,
    onError: error => services.crashReporter.reportError(error),
  });
  addReminderListeners(listeners.startListening);
  addSyncListeners(listeners.startListening);
  addPageListeners(listeners.startListening);

  const store: Omit<AppStore, 'extra'> = configureStore({
    reducer: rootReducer,
    // The two development checks walk every stored row on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  services.networkMonitor.subscribe(isOnline =>
    store.dispatch(deviceStateChanged({isOnline})),
  );
  return {...store, extra};
};
