import type {ApiTransport} from '../../src/shared/services/ApiTransport';
import {FakeNetworkMonitor} from '../../test/fakes/FakeNetworkMonitor';
import {FakeReminderScheduler} from '../../test/fakes/FakeReminderScheduler';
import {DEV_API_URL} from '../fetchSentCodes';
import {AdjustableClock} from './AdjustableClock';
import {BrowserDeviceLocale} from './BrowserDeviceLocale';
import {browserFontReader} from './browserFontReader';
import {browserKeyValueStorage, browserTokenStorage} from './browserStorage';
import {createBrowserFileServices} from './createBrowserFileServices';

const IS_ONLINE_KEY = 'isOnline';

const clock = new AdjustableClock();

const networkMonitor = new FakeNetworkMonitor(
  sessionStorage.getItem(IS_ONLINE_KEY) !== 'false',
);
networkMonitor.subscribe(isOnline =>
  sessionStorage.setItem(IS_ONLINE_KEY, String(isOnline)),
);

const apiTransport: ApiTransport = {
  baseUrl: import.meta.env.VITE_API_URL ?? DEV_API_URL,
  sendRequest: request =>
    networkMonitor.isOnline
      ? fetch(request)
      : Promise.reject(new TypeError('isOnline=false')),
  openWebSocket: url => new WebSocket(url),
};

export const browserServices = {
  ...createBrowserFileServices(networkMonitor),
  apiTransport,
  clock,
  crashReporter: {reportError: (error: unknown): void => console.error(error)},
  deviceLocale: new BrowserDeviceLocale(),
  fontReader: browserFontReader,
  keyValueStorage: browserKeyValueStorage,
  networkMonitor,
  reminderScheduler: new FakeReminderScheduler(clock),
  tokenStorage: browserTokenStorage,
};
