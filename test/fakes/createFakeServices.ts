import type {ApiTransport} from '../../src/shared/services/ApiTransport';
import {createFakeFileServices} from './createFakeFileServices';
import {FakeClock} from './FakeClock';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeDeviceLocale} from './FakeDeviceLocale';
import {FakeFontReader} from './FakeFontReader';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeTokenStorage} from './FakeTokenStorage';

const createUnreachableTransport = (): ApiTransport => ({
  baseUrl: 'https://api.invalid',
  sendRequest: () =>
    Promise.reject(
      new Error('the test configured no apiTransport.sendRequest'),
    ),
  openWebSocket: () => {
    throw new Error('the test configured no apiTransport.openWebSocket');
  },
});

/** A phone in London that is offline. `now` is an ISO 8601 instant. */
export const createFakeServices = (now = '2027-02-01T07:00Z') => {
  const clock = new FakeClock(Date.parse(now));
  return {
    ...createFakeFileServices(),
    apiTransport: createUnreachableTransport(),
    clock,
    crashReporter: new FakeCrashReporter(),
    deviceLocale: new FakeDeviceLocale(),
    fontReader: new FakeFontReader(),
    keyValueStorage: new FakeKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(false),
    reminderScheduler: new FakeReminderScheduler(clock),
    tokenStorage: new FakeTokenStorage(),
  };
};

export type FakeServices = ReturnType<typeof createFakeServices>;
