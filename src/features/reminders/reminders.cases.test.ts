import {v4 as createUuid} from 'uuid';
import {
  createDailyMedicine,
  createReminderDriver,
  describeRequest,
  MORNING_SLOT,
} from '../../../test/createReminderDriver';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createEdit,
  createEditableMedicine,
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {
  createMedicineMutations,
  createSchedule,
} from '../../../test/factories/medicines';
import {stopMedicine} from '../medicineChanges/changeMedicineMode';
import {snoozeSlot} from './snooze';
import {answerTimeZoneQuestion} from './timeZoneChange';

const EVENING_SLOT = {...MORNING_SLOT, timeOfDay: '18:00'};

const TWO_MEDICINES = [
  ...createDailyMedicine('Metformin', '08:00'),
  ...createDailyMedicine('Ramipril', '08:00'),
];

test('acceptance check 3: two medicines at 08:00 fire one notification', async () => {
  const driver = await createReminderDriver({mutations: TWO_MEDICINES});

  expect(await driver.deliverAt('2027-02-01T07:59Z')).toEqual([]);
  expect(await driver.deliverAt('2027-02-01T08:00Z')).toMatchObject([
    {body: '2 medicines are due.'},
  ]);
});

test.each([
  ['2027-03-28', '2027-03-20T12:00Z', '2027-03-28T01:30Z reminder'],
  ['2027-10-31', '2027-10-20T12:00Z', '2027-10-31T00:30Z reminder'],
])('02:30 in Berlin rings once on %s', async (date, now, expected) => {
  const driver = await createReminderDriver({
    now,
    members: [
      {
        member: {timeZone: 'Europe/Berlin'},
        mutations: createDailyMedicine('Metformin', '02:30'),
      },
    ],
  });

  expect(await driver.listPendingOn(date)).toEqual([expected]);
});

test('the second dose of an 84-day interval is pending once the first is taken', async () => {
  const recurrence = {pattern: 'every_n_days', intervalDays: 84} as const;
  const driver = await createReminderDriver({
    now: '2027-02-01T08:02Z',
    mutations: createMedicineMutations({
      version: {schedules: [createSchedule({recurrence})]},
    }),
  });

  await driver.takeMedicine('Metformin');

  expect((await driver.scheduler.listPending()).map(describeRequest)[0]).toBe(
    '2027-04-26T07:00Z reminder',
  );
});

test('changing 16:00 to 17:30 leaves one reminder today, at 17:30', async () => {
  const driver = await createReminderDriver({
    now: '2027-02-01T10:00Z',
    mutations: createEditableMedicine({
      version: {schedules: createOnceDaily('16:00')},
    }),
  });

  await driver.applyMutations([
    createEdit({
      effectiveFrom: '2027-02-01T10:00',
      schedules: createOnceDaily('17:30'),
    }),
  ]);

  expect(await driver.listPendingOn('2027-02-01')).toEqual([
    '2027-02-01T17:30Z reminder',
    '2027-02-01T17:45Z followUp15',
    '2027-02-01T18:00Z followUp30',
  ]);
});

test('stopping a snoozed medicine leaves no snooze and no follow-up', async () => {
  const driver = await createReminderDriver({
    now: '2027-02-01T18:01Z',
    mutations: createEditableMedicine({
      version: {schedules: createOnceDaily('18:00')},
    }),
  });
  await driver.dispatch(snoozeSlot(EVENING_SLOT));
  await driver.setTime('2027-02-01T18:05Z');

  await driver.dispatch(stopMedicine(MEMBER_ID, MEDICINE_ID));

  expect(await driver.scheduler.listPending()).toEqual([]);
});

test('nothing fires at 18:00 for a dose taken at 16:45', async () => {
  const driver = await createReminderDriver({
    now: '2027-02-01T16:45Z',
    mutations: createDailyMedicine('Metformin', '18:00'),
  });

  await driver.takeMedicine('Metformin', EVENING_SLOT);

  expect(await driver.deliverAt('2027-02-01T23:00Z')).toEqual([]);
});

test('a snooze replaces the follow-ups, covers only unanswered doses and keeps their time', async () => {
  const driver = await createReminderDriver({
    now: '2027-02-01T08:02Z',
    mutations: TWO_MEDICINES,
    areMedicineNamesShown: true,
  });
  await driver.takeMedicine('Metformin');

  await driver.dispatch(snoozeSlot(MORNING_SLOT));

  expect(await driver.deliverAt('2027-02-01T09:00Z')).toMatchObject([
    {
      triggerAt: Date.parse('2027-02-01T08:12Z'),
      title: '8:00\u00A0AM medicine for Margaret',
      body: '1 medicine is not marked yet. Did you take it?\nRamipril 500 mg: 1 tablet',
    },
  ]);
});

test('3 members with 4 times a day stay within 60 requests and end in the expiry notice', async () => {
  const {scheduler} = await createReminderDriver({
    members: ['Margaret', 'Dad', 'Mum'].map(name => ({
      member: {id: createUuid(), name},
      mutations: createDailyMedicine(
        'Metformin',
        '08:00',
        '12:00',
        '16:00',
        '20:00',
      ),
    })),
  });

  const pending = await scheduler.listPending();

  expect(pending).toHaveLength(58);
  expect(pending.map(describeRequest).slice(-4)).toEqual([
    '2027-02-05T08:00Z reminder',
    '2027-02-05T08:00Z reminder',
    '2027-02-05T08:00Z reminder',
    '2027-02-05T11:59Z scheduleExpiry',
  ]);
  expect(pending.at(-1)?.title).toBe(
    'Open Dosefolio to keep your reminders going',
  );
});

test('an as-needed medicine has no reminder', async () => {
  const {scheduler} = await createReminderDriver({
    mutations: createMedicineMutations({
      version: {mode: 'as_needed', asNeededDoseQty: 2, schedules: []},
    }),
  });

  expect(await scheduler.listPending()).toEqual([]);
});

test('a dose taken in New York does not ring again after switching to Los Angeles', async () => {
  const driver = await createReminderDriver({
    now: '2027-02-01T13:02Z',
    members: [
      {
        member: {timeZone: 'America/New_York'},
        mutations: createMedicineMutations(),
      },
    ],
  });
  await driver.takeMedicine('Metformin');
  driver.services.deviceLocale.timeZone = 'America/Los_Angeles';
  await driver.setTime('2027-02-01T15:00Z');

  await driver.dispatch(
    answerTimeZoneQuestion(MEMBER_ID, 'America/Los_Angeles'),
  );

  expect((await driver.scheduler.listPending()).map(describeRequest)[0]).toBe(
    '2027-02-02T16:00Z reminder',
  );
});
