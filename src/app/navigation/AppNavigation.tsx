import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {colors} from '../../shared/theme';
import {useAppLifecycle} from '../useAppLifecycle';
import {RootNavigator} from './RootNavigator';
import {navigationRef} from './RootStack';
import {useNotificationNavigation} from './useNotificationNavigation';

const navigationTheme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

export const AppNavigation = (): ReactNode => {
  useAppLifecycle();
  const showOpenedTarget = useNotificationNavigation();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={showOpenedTarget}
      onStateChange={showOpenedTarget}
    >
      <RootNavigator />
    </NavigationContainer>
  );
};
