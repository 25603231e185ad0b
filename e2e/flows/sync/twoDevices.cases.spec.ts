import {expect, test} from '@playwright/test';
import {undoAnswers} from '../../../src/features/doses/undoAnswers';
import {listConflictOptions} from '../../../src/features/medicineChanges/scheduleConflicts';
import type {Device} from './Device';
import {
  addRefill,
  createTwoOfflineDevices,
  MEDICINE_ID,
  replaceSchedules,
  syncDevices,
} from './scenarios';

const listStatuses = (device: Device, localDate?: string) =>
  device.listDoses(localDate).map(dose => dose.status);

const moveDoseOnBothDevices = async () => {
  const {first, second} = await createTwoOfflineDevices();
  second.setTime('2027-02-01T08:03Z');
  await replaceSchedules(first, '2027-02-02T00:00', [{timeOfDay: '09:00'}]);
  await replaceSchedules(second, '2027-02-02T00:00', [{timeOfDay: '10:00'}]);
  await syncDevices(first, second);
  return [first, second];
};

test('deducts once when two offline phones take the same dose', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await first.answerDoses('taken');
  await second.answerDoses('taken');

  await syncDevices(first, second);

  expect(first.calculateStock(MEDICINE_ID)).toBe(9);
  expect(second.calculateStock(MEDICINE_ID)).toBe(9);
});

test('keeps a dose taken that was taken, undone and taken again offline', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await first.answerDoses('taken');
  await first.store.dispatch(
    undoAnswers(first.data.member.id, first.listAnswers()),
  );
  await first.answerDoses('taken');

  await syncDevices(first, second);

  expect(listStatuses(second)).toEqual(['taken']);
  expect(first.calculateStock(MEDICINE_ID)).toBe(9);
  expect(second.calculateStock(MEDICINE_ID)).toBe(9);
});

test('keeps a dose taken when the other phone skips it later', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await first.answerDoses('taken');
  second.setTime('2027-02-01T09:00Z');
  await second.answerDoses('skipped');

  await syncDevices(first, second);

  expect(listStatuses(first)).toEqual(['taken']);
  expect(listStatuses(second)).toEqual(['taken']);
});

test('has one dose a day after two offline phones move it to different times', async () => {
  const devices = await moveDoseOnBothDevices();

  const times = devices.map(device =>
    device.listDoses('2027-02-02').map(dose => dose.timeOfDay),
  );

  expect(times).toEqual([['10:00'], ['10:00']]);
});

test('asks on both phones which is right after they move the same dose', async () => {
  const devices = await moveDoseOnBothDevices();

  const optionCounts = devices.map(
    ({data, services}) =>
      listConflictOptions(data, MEDICINE_ID, services.clock.time).length,
  );

  expect(optionCounts).toEqual([2, 2]);
});

test('adds no second dose when a taper step is extended over one taken offline', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await replaceSchedules(first, '2027-02-01T00:00', [
    {doseQty: 4, startDate: '2027-02-01', endDate: '2027-02-03'},
    {doseQty: 3, startDate: '2027-02-04', endDate: '2027-02-10'},
  ]);
  await syncDevices(first, second);
  second.setOnline(false);
  first.setTime('2027-02-04T07:00Z');
  await replaceSchedules(first, '2027-02-04T07:00', [
    {doseQty: 4, startDate: '2027-02-01', endDate: '2027-02-05'},
    {doseQty: 3, startDate: '2027-02-06', endDate: '2027-02-12'},
  ]);
  second.setTime('2027-02-04T08:02Z');
  await second.answerDoses('taken', '2027-02-04');

  await syncDevices(first, second);

  expect(listStatuses(first, '2027-02-04')).toEqual(['taken']);
  expect(listStatuses(second, '2027-02-04')).toEqual(['taken']);
});

test('adds a refill once when its response is lost and it is resent', async () => {
  const {first, second} = await createTwoOfflineDevices();
  await addRefill(first, 30);
  first.sendRequest = async request => {
    const response = await fetch(request);
    return request.method === 'PUT'
      ? Promise.reject(new Error('lost response'))
      : response;
  };
  first.setOnline(true);
  await expect(first.syncNow()).rejects.toThrow('no response');
  first.sendRequest = fetch;

  await syncDevices(first, second);

  expect(first.calculateStock(MEDICINE_ID)).toBe(40);
  expect(second.calculateStock(MEDICINE_ID)).toBe(40);
});
