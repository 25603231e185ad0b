import {createReminderDriver} from '../../../test/createReminderDriver';
import {createChangesPage} from '../../../test/factories/changes';
import {
  createEditableMedicine,
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {createScheduleVersion} from '../../../test/factories/medicines';
import type {Schedule} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {changesReceived} from '../entities/entitiesSlice';

/** At `now`, pulls an edit that another phone made at noon to a daily 20:00 dose. */
const pullEdit = async (
  now: string,
  schedules: Schedule[],
  hasMore = false,
) => {
  const driver = await createReminderDriver({
    now,
    mutations: createEditableMedicine({
      version: {schedules: createOnceDaily('20:00')},
    }),
  });
  const scheduleVersions = [
    createScheduleVersion(MEDICINE_ID, {
      sequenceNumber: 2,
      effectiveFrom: '2027-02-01T12:00',
      schedules,
    }),
  ];
  await driver.dispatch(
    commitAction(
      changesReceived(
        createChangesPage({version: 9, rows: {scheduleVersions}, hasMore}),
      ),
    ),
  );
  await driver.reconcile();
  return driver.scheduler;
};

test('rings at once for a pulled dose whose time has passed', async () => {
  const scheduler = await pullEdit(
    '2027-02-01T18:40Z',
    createOnceDaily('18:00'),
  );

  expect(await scheduler.listDisplayed()).toMatchObject([
    {
      title: '6:00\u00A0PM medicine for Margaret',
      body: '1 medicine is not marked yet. Did you take it?',
    },
  ]);
});

test.each([
  {condition: 'is still to come', now: '2027-02-01T17:40Z', timeOfDay: '18:00'},
  {
    condition: 'is already missed',
    now: '2027-02-01T17:40Z',
    timeOfDay: '13:00',
  },
  {
    condition: 'was due before the pull',
    now: '2027-02-01T20:40Z',
    timeOfDay: '20:00',
  },
])(
  'does not ring at once for a pulled dose that $condition',
  async ({now, timeOfDay}) => {
    const scheduler = await pullEdit(now, createOnceDaily(timeOfDay, 2));

    expect(await scheduler.listDisplayed()).toEqual([]);
  },
);

test('does not ring while a later page can hold the answer', async () => {
  const scheduler = await pullEdit(
    '2027-02-01T18:40Z',
    createOnceDaily('18:00'),
    true,
  );

  expect(await scheduler.listDisplayed()).toEqual([]);
});
