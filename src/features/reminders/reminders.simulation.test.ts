import {countBy, range} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import {
  createDailyMedicine,
  createReminderDriver,
  flushListeners,
  formatInstant,
} from '../../../test/createReminderDriver';
import {getMemberData, startStore} from '../../../test/createTestStore';
import {createTenPrescriptionMutations} from '../../../test/factories/tenPrescriptions';
import type {FakeServices} from '../../../test/fakes/createFakeServices';
import {createStore} from '../../app/store/createStore';
import type {
  NotificationAction,
  NotificationRequest,
} from '../../shared/services/ReminderScheduler';
import {DAY_MS, HOUR_MS} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listMedicineOverviews} from '../stock/medicineOverviews';
import {handleNotificationEvent} from './handleNotificationEvent';

const START = Date.parse('2027-02-01T00:00Z');

type UserResponse = NotificationAction | 'open' | 'ignore';

/** Moves the clock from request to request. A new process handles the presses. */
const runUntil = async (
  services: FakeServices,
  endAt: number,
  chooseResponse: (request: NotificationRequest) => UserResponse,
) => {
  const {clock, reminderScheduler: scheduler} = services;
  const store = createStore(services);
  while (clock.time < endAt) {
    const [next] = await scheduler.listPending();
    clock.time = Math.min(next?.triggerAt ?? endAt, endAt);
    for (const request of await scheduler.deliverDueRequests()) {
      const response = chooseResponse(request);
      if (response !== 'ignore') {
        const event = scheduler.pressNotification(
          request.id,
          response === 'open' ? null : response,
        );
        await store.dispatch(handleNotificationEvent(event));
      }
    }
  }
};

const listDelivered = ({reminderScheduler}: FakeServices, kind: string) =>
  reminderScheduler.deliveredRequests.filter(({id}) => id.endsWith(kind));

describe('90 days with three members', () => {
  const DAY_COUNT = 90;
  // Clocks go forward on day 41 in New York and on day 55 in London.
  const MEMBERS = [
    {
      name: 'Margaret',
      timeZone: 'Europe/London',
      hours: [8, 12, 16, 20],
      getOffset: (day: number) => (day < 55 ? 0 : 1),
    },
    {
      name: 'Dad',
      timeZone: 'Europe/London',
      hours: [8, 13, 18, 22],
      getOffset: (day: number) => (day < 55 ? 0 : 1),
    },
    {
      name: 'Anil',
      timeZone: 'America/New_York',
      hours: [7, 11, 15],
      getOffset: (day: number) => (day < 41 ? -5 : -4),
    },
  ];
  const SLOTS = MEMBERS.flatMap(({name, hours, getOffset}) =>
    range(DAY_COUNT).flatMap(day =>
      hours.map(hour => ({
        name,
        at: START + day * DAY_MS + (hour - getOffset(day)) * HOUR_MS,
      })),
    ),
  );
  const UNOPENED_DAYS = [...range(10, 13), ...range(36, 46), ...range(53, 62)];

  const describeSlot = (at: number, name?: string) =>
    `${formatInstant(at)} ${name}`;

  const runSimulation = async (expiryResponse: UserResponse) => {
    const {services} = await createReminderDriver({
      now: formatInstant(START),
      areMedicineNamesShown: true,
      members: MEMBERS.map(({name, timeZone, hours}) => ({
        member: {id: createUuid(), name, timeZone},
        mutations: createDailyMedicine(
          'Metformin',
          ...hours.map(hour => `${hour}:00`.padStart(5, '0')),
        ),
      })),
    });
    const restartInstants: number[] = [];
    for (const day of range(DAY_COUNT)) {
      const isUnopened = UNOPENED_DAYS.includes(day);
      if (!isUnopened && day % 2 === 0) {
        restartInstants.push(services.clock.time);
        await startStore(services);
        await flushListeners();
      }
      await runUntil(services, START + (day + 1) * DAY_MS, ({id}) => {
        if (id === 'scheduleExpiry') {
          return expiryResponse;
        }
        if (isUnopened || !id.includes('T12:00')) {
          return 'ignore';
        }
        return day % 3 === 0 && id.endsWith('reminder') ? 'snooze' : 'takenAll';
      });
    }
    return {
      restartInstants,
      expiryInstants: listDelivered(services, 'scheduleExpiry').map(
        request => request.triggerAt,
      ),
      deliveredSlots: listDelivered(services, 'reminder')
        .map(({triggerAt, title}) =>
          describeSlot(triggerAt, title.split(' ').at(-1)),
        )
        .sort(),
    };
  };

  test('each slot rings once at its minute when the expiry notice is opened', async () => {
    const {deliveredSlots} = await runSimulation('open');

    expect(deliveredSlots).toEqual(
      SLOTS.map(({at, name}) => describeSlot(at, name)).sort(),
    );
  });

  test('a slot is silent only between an ignored expiry notice and the next start', async () => {
    const {deliveredSlots, expiryInstants, restartInstants} =
      await runSimulation('ignore');

    const findLatestBefore = (instants: number[], at: number) =>
      Math.max(...instants.filter(instant => instant < at));
    const expectedSlots = SLOTS.filter(
      ({at}) =>
        findLatestBefore(expiryInstants, at) <
        findLatestBefore(restartInstants, at),
    );
    expect(expiryInstants).toHaveLength(2);
    expect(deliveredSlots).toEqual(
      expectedSlots.map(({at, name}) => describeSlot(at, name)).sort(),
    );
  });
});

describe('a week of ten prescriptions, each reminder answered with Taken all', () => {
  let reminders: NotificationRequest[];
  let data: MemberData;

  const listLines = (medicineName: string) =>
    reminders.flatMap(({triggerAt, body}) =>
      body
        .split('\n')
        .filter(line => line.startsWith(medicineName))
        .map(
          line => `${formatInstant(triggerAt).slice(5)} ${line.split(': ')[1]}`,
        ),
    );

  beforeAll(async () => {
    const {services, scheduler} = await createReminderDriver({
      mutations: createTenPrescriptionMutations(),
      areMedicineNamesShown: true,
    });
    await runUntil(services, START + 7 * DAY_MS, () => 'takenAll');
    reminders = scheduler.deliveredRequests;
    data = getMemberData(await startStore(services));
  });

  test('deducts each dose from its stock', () => {
    const entries = listMedicineOverviews(data, START + 7 * DAY_MS).flatMap(
      ({medicine, stock}) => (stock ? [[medicine.name, stock.quantity]] : []),
    );

    expect(Object.fromEntries(entries)).toEqual({
      Alendronate: 3,
      Amoxicillin: 0,
      Beclometasone: 172,
      Bisoprolol: 24.5,
      Insulin: 690,
      Paracetamol: 32,
      Prednisolone: 58,
      Warfarin: 46,
    });
  });

  test('rings once per time of day', () => {
    expect(countBy(reminders, ({title}) => title.split(' ')[0] ?? '')).toEqual({
      '8:00\u00A0AM': 7,
      '12:00\u00A0PM': 7,
      '2:00\u00A0PM': 5,
      '4:00\u00A0PM': 7,
      '6:00\u00A0PM': 7,
      '8:00\u00A0PM': 7,
    });
  });

  test('reads the warfarin amount of each weekday', () => {
    expect(listLines('Warfarin')).toEqual([
      '02-01T18:00Z 2 tablets',
      '02-02T18:00Z 1 tablet',
      '02-03T18:00Z 2 tablets',
      '02-04T18:00Z 1 tablet',
      '02-05T18:00Z 2 tablets',
      '02-06T18:00Z 1 tablet',
      '02-07T18:00Z 1 tablet',
    ]);
  });

  test.each([
    ['Alendronate', 1, '02-07T08:00Z 1 tablet, before food'],
    ['Prednisolone', 7, '02-07T08:00Z 6 tablets, after food'],
    ['Hypromellose', 28, '02-07T20:00Z 1 drop, left eye'],
    ['Beclometasone', 14, '02-07T20:00Z 2 puffs'],
    ['Insulin', 14, '02-07T20:00Z 12 units, before food'],
    ['Bisoprolol', 7, '02-07T08:00Z half a tablet'],
    ['Hydroxocobalamin', 1, '02-03T08:00Z 1 injection'],
    ['Amoxicillin', 15, '02-06T08:00Z 1 capsule'],
    ['Paracetamol', 0, undefined],
  ])('lists %s %d times', (name, expectedCount, expectedLastLine) => {
    expect(listLines(name)).toHaveLength(expectedCount);
    expect(listLines(name).at(-1)).toBe(expectedLastLine);
  });
});
