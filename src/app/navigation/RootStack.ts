import {createNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootRoutes} from '../../shared/navigation/routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();

export const navigationRef = createNavigationContainerRef<RootRoutes>();
