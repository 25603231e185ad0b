import {
  createDailyMedicine,
  createReminderDriver,
} from '../../../test/createReminderDriver';
import {getMemberData} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import type {Member} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {pauseMedicines} from '../medicineChanges/changeMedicineMode';
import {memberNotificationsChanged} from '../members/memberSettingsSlice';
import {
  answerTimeZoneQuestion,
  getTimeZoneOutcome,
  selectMemberWithTimeZoneQuestion,
} from './timeZoneChange';

/** A phone in London at 08:02, with doses at 08:00 and 20:00. */
const createDriver = async (member?: Partial<Member>) => {
  const driver = await createReminderDriver({
    now: '2027-02-01T08:02Z',
    members: [
      {member, mutations: createDailyMedicine('Metformin', '08:00', '20:00')},
    ],
  });
  return {
    ...driver,
    setTimeZone: (timeZone: string) => {
      driver.services.deviceLocale.timeZone = timeZone;
      return driver.setTime('2027-02-01T17:00Z');
    },
    isQuestionAsked: () =>
      selectMemberWithTimeZoneQuestion(driver.store.getState()) !== undefined,
  };
};

describe('the question', () => {
  test.each([
    ['America/New_York', true],
    ['Africa/Abidjan', true],
    ['Europe/Jersey', false],
    ['Europe/Dublin', false],
  ])(
    'after a move from London to %s, is asked: %s',
    async (timeZone, expected) => {
      const driver = await createDriver();

      await driver.setTimeZone(timeZone);

      expect(driver.isQuestionAsked()).toBe(expected);
    },
  );

  test.each([
    ['America/New_York', false],
    ['America/Chicago', true],
  ])(
    'after keeping London times in New York, is asked in %s: %s',
    async (timeZone, expected) => {
      const driver = await createDriver();
      await driver.setTimeZone('America/New_York');
      await driver.dispatch(answerTimeZoneQuestion(MEMBER_ID, 'Europe/London'));

      await driver.setTimeZone(timeZone);

      expect(driver.isQuestionAsked()).toBe(expected);
    },
  );

  test('is asked on returning from a zone whose times were used', async () => {
    const driver = await createDriver();
    await driver.setTimeZone('America/New_York');
    await driver.dispatch(
      answerTimeZoneQuestion(MEMBER_ID, 'America/New_York'),
    );

    await driver.setTimeZone('Europe/London');

    expect(driver.isQuestionAsked()).toBe(true);
  });

  test('is not asked for a member who does not ring on this phone', async () => {
    const driver = await createDriver();
    await driver.dispatch(
      commitAction(
        memberNotificationsChanged({memberId: MEMBER_ID, isEnabled: false}),
      ),
    );

    await driver.setTimeZone('America/New_York');

    expect(driver.isQuestionAsked()).toBe(false);
  });

  test('is not asked for a relative who lives in another zone', async () => {
    const driver = await createDriver({
      relation: 'parent',
      timeZone: 'Asia/Kolkata',
    });

    expect(driver.isQuestionAsked()).toBe(false);
  });

  test('is not asked when another phone changes the member’s zone', async () => {
    const driver = await createDriver();

    await driver.applyMutations([
      {
        operation: 'update',
        entityType: 'member',
        fields: {timeZone: 'Asia/Kolkata'},
      },
    ]);

    expect(driver.isQuestionAsked()).toBe(false);
  });
});

test('reminders keep the member’s zone while the question is unanswered', async () => {
  const driver = await createDriver();

  await driver.setTimeZone('America/New_York');

  expect(await driver.listPendingOn('2027-02-01')).toContain(
    '2027-02-01T20:00Z reminder',
  );
});

test('a paused medicine does not ring when an earlier zone is adopted', async () => {
  const driver = await createDriver();
  await driver.setTimeZone('Pacific/Honolulu');
  const medicineIds = Object.keys(getMemberData(driver.store).medicines);
  await driver.dispatch(pauseMedicines(MEMBER_ID, medicineIds));

  await driver.dispatch(answerTimeZoneQuestion(MEMBER_ID, 'Pacific/Honolulu'));

  expect(await driver.listPendingOn('2027-02-01')).toEqual([]);
});

test.each([
  ['Europe/London', '2027-02-01T20:00Z', 0],
  ['America/New_York', '2027-02-02T01:00Z', 0],
  ['Asia/Kolkata', '2027-02-02T02:30Z', 1],
])(
  'at 17:00Z, %s times ring next at %s, with %d reminders passed',
  async (timeZone, nextReminder, passedReminderCount) => {
    const driver = await createDriver();
    await driver.takeMedicine('Metformin');
    const now = Date.parse('2027-02-01T17:00Z');

    expect(
      getTimeZoneOutcome(getMemberData(driver.store), timeZone, now),
    ).toEqual({
      lastTakenAt: Date.parse('2027-02-01T08:02Z'),
      nextReminderAt: Date.parse(nextReminder),
      passedReminderCount,
    });
  },
);
