import {createTestStore} from '../../../test/createTestStore';
import {isKnownTimeZone} from '../time';
import {refreshDeviceState, selectDeviceTimeZone} from './deviceSlice';

test('stores a known zone when the phone reports an unknown one', async () => {
  const {store, services} = await createTestStore();
  services.deviceLocale.timeZone = 'Etc/Unknown';

  store.dispatch(refreshDeviceState());

  expect(isKnownTimeZone(selectDeviceTimeZone(store.getState()))).toBe(true);
});

test('keeps the device state unchanged within a minute', async () => {
  const {store, services} = await createTestStore({now: '2027-02-01T08:00Z'});
  const {device} = store.getState();
  services.clock.time = Date.parse('2027-02-01T08:00:59Z');

  store.dispatch(refreshDeviceState());

  expect(store.getState().device).toBe(device);
});
