import {createFakeFileServices} from './createFakeFileServices';
import {FakeApiTransport} from './FakeApiTransport';
import {FakeClock} from './FakeClock';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeDeviceLocale} from './FakeDeviceLocale';
import {FakeFontReader} from './FakeFontReader';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakeReminderScheduler} from './FakeReminderScheduler';
import {FakeTokenStorage} from './FakeTokenStorage';

/** A phone in London that is offline. `now` is an ISO 8601 instant. */
export const createFakeServices = (now = '2027-02-01T07:00Z') => {
  const clock = new FakeClock(Date.parse(now));
  return {
    ...createFakeFileServices(),
    apiTransport: new FakeApiTransport(),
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
