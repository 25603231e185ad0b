import {CommonActions} from '@react-navigation/native';
import {navigationRef} from '../src/app/navigation/RootStack';
import type {AppStore} from '../src/app/store/createStore';
import {refreshDeviceState} from '../src/shared/store/deviceSlice';
import {seedAccount, type AccountSeed} from '../test/seedAccount';
import {browserServices} from './services/browserServices';

/** What the preview panel and the end-to-end tests can do to the simulated phone. */
export type PhoneControls = {
  store: AppStore;
  services: typeof browserServices;
  setTime: (time: number) => void;
  seedAccount: (seed: AccountSeed) => Promise<void>;
  openRoute: (name: string, params?: object) => void;
};

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

export const createPhoneControls = (store: AppStore): PhoneControls => ({
  store,
  services: browserServices,
  setTime: time => {
    browserServices.clock.setTime(time);
    store.dispatch(refreshDeviceState());
  },
  seedAccount: seed => seedAccount(store, seed),
  openRoute: (name, params) =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
});
