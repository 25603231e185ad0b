import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';

/** Shows white status-bar content while its screen is focused. */
export const LightStatusBar = (): ReactNode =>
  useIsFocused() && <StatusBar barStyle="light-content" />;
