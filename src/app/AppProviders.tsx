import {QueryClientProvider} from '@tanstack/react-query';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {selectTextSize} from '../features/account/accountSlice';
import {ServicesContext} from '../shared/services/Services';
import {useAppSelector} from '../shared/store/hooks';
import {colors, TextScaleContext, textScales} from '../shared/theme';
import {ConfirmationProvider, ToastProvider} from '../shared/ui';
import type {AppStore} from './store/createStore';

const TextScaleProvider = ({children}: PropsWithChildren): ReactNode => (
  <TextScaleContext value={textScales[useAppSelector(selectTextSize)]}>
    {children}
  </TextScaleContext>
);

type AppProvidersProps = PropsWithChildren<{store: AppStore}>;

export const AppProviders = ({
  store,
  children,
}: AppProvidersProps): ReactNode => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <ServicesContext value={store.extra.services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={store.extra.queryClient}>
            <TextScaleProvider>
              <ToastProvider>
                <ConfirmationProvider>{children}</ConfirmationProvider>
              </ToastProvider>
            </TextScaleProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  // Opaque, because the native launch screen stays behind the root view.
  root: {flex: 1, backgroundColor: colors.background},
});
