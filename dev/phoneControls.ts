import {CommonActions} from '@react-navigation/native';
import {navigationRef} from '../src/app/navigation/RootStack';
import type {AppStore} from '../src/app/store/createStore';
import {userUpdated} from '../src/features/account/accountSlice';
import {handleNotificationEvent} from '../src/features/reminders/handleNotificationEvent';
import type {User} from '../src/shared/api/types';
import type {NotificationAction} from '../src/shared/services/ReminderScheduler';
import {commitAction} from '../src/shared/store/commitAction';
import {refreshDeviceState} from '../src/shared/store/deviceSlice';
import {appForegrounded} from '../src/shared/store/lifecycleActions';
import {seedAccount, type AccountSeed} from '../test/seedAccount';
import {attachSamplePages} from './files/attachSamplePages';
import {browserServices} from './services/browserServices';

/** What the preview panel and the end-to-end tests can do to the simulated phone. */
type PhoneControls = {
  store: AppStore;
  services: typeof browserServices;
  /** Also fires the notifications that are due by `time`. */
  setTime: (time: number) => Promise<void>;
  pressNotification: (id: string, action?: NotificationAction) => Promise<void>;
  /** Makes the app read the permissions again, as a return from the phone's settings does. */
  returnToApp: () => void;
  setTextSize: (textSize: User['textSize']) => Promise<void>;
  seedAccount: (seed: AccountSeed) => Promise<void>;
  attachSamplePages: () => Promise<void>;
  openRoute: (name: string, params?: object) => void;
};

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

const {clock, reminderScheduler} = browserServices;

export const createPhoneControls = (store: AppStore): PhoneControls => ({
  store,
  services: browserServices,
  setTime: async time => {
    clock.setTime(time);
    await reminderScheduler.deliverDueRequests();
    store.dispatch(refreshDeviceState());
  },
  pressNotification: (id, action) =>
    store.dispatch(
      handleNotificationEvent(reminderScheduler.pressNotification(id, action)),
    ),
  returnToApp: () => store.dispatch(appForegrounded()),
  setTextSize: textSize =>
    store.dispatch(commitAction(userUpdated({textSize}))),
  seedAccount: seed => seedAccount(store, seed),
  attachSamplePages: () => attachSamplePages(store),
  openRoute: (name, params) =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
});
