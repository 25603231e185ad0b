import '../shared/i18n';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {AppProviders} from './AppProviders';
import {ErrorBoundary} from './ErrorBoundary';
import {AppNavigation} from './navigation/AppNavigation';
import type {AppStore} from './store/createStore';
import {StoredStateGate} from './StoredStateGate';

type AppProps = {store: AppStore};

export const App = ({store}: AppProps): ReactNode => (
  <AppProviders store={store}>
    <StatusBar barStyle="dark-content" />
    <ErrorBoundary crashReporter={store.extra.services.crashReporter}>
      <StoredStateGate persistence={store.extra.persistence}>
        <AppNavigation />
      </StoredStateGate>
    </ErrorBoundary>
  </AppProviders>
);
