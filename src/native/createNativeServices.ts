import type {Services} from '../shared/services/Services';
import {API_URL, SENTRY_DSN} from './configuration';
import {createSentryCrashReporter} from './crashReports/createSentryCrashReporter';
import {createNativeNetworkMonitor} from './createNativeNetworkMonitor';
import {createNativeTokenStorage} from './createNativeTokenStorage';
import {createNativeFileServices} from './files/createNativeFileServices';
import {nativeDeviceLocale} from './nativeDeviceLocale';
import {nativeFontReader} from './nativeFontReader';
import {nativeKeyValueStorage} from './nativeKeyValueStorage';
import {notifeeReminderScheduler} from './notifications/notifeeReminderScheduler';
import {sendRequest} from './sendRequest';

export const createNativeServices = (): Services => {
  const crashReporter = createSentryCrashReporter(SENTRY_DSN);
  return {
    ...createNativeFileServices(),
    apiTransport: {
      baseUrl: API_URL,
      sendRequest,
      openWebSocket: url => new WebSocket(url),
    },
    clock: {getTime: () => Date.now()},
    crashReporter,
    deviceLocale: nativeDeviceLocale,
    fontReader: nativeFontReader,
    keyValueStorage: nativeKeyValueStorage,
    networkMonitor: createNativeNetworkMonitor(),
    reminderScheduler: notifeeReminderScheduler,
    tokenStorage: createNativeTokenStorage(crashReporter),
  };
};
