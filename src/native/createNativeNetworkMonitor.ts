import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkMonitor} from '../shared/services/deviceServices';

export const createNativeNetworkMonitor = (): NetworkMonitor => {
  // The reachability check polls a third party's server, and its result is not used.
  NetInfo.configure({reachabilityShouldRun: () => false});

  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // An unknown state counts as online, so that requests are attempted.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
};
