import {
  createDailyMedicine,
  createReminderDriver,
  describeRequest,
  MORNING_SLOT,
} from '../../../test/createReminderDriver';
import {
  createMedicineMutations,
  createSchedule,
} from '../../../test/factories/medicines';
import {planNotifications} from './planNotifications';
import {snoozeSlot} from './snooze';

const createPlan = async (
  options: Parameters<typeof createReminderDriver>[0],
  maxCount = 60,
) => {
  const {store, services} = await createReminderDriver(options);
  return planNotifications(store.getState(), services.clock.time, maxCount);
};

describe('times', () => {
  test('follows up the due slot and the next three', async () => {
    const plan = await createPlan({
      now: '2027-02-01T08:20Z',
      mutations: createDailyMedicine('Metformin', '08:00', '20:00'),
    });

    expect(
      plan.map(describeRequest).filter(text => text.includes('followUp')),
    ).toEqual([
      '2027-02-01T08:30Z followUp30',
      '2027-02-01T20:15Z followUp15',
      '2027-02-01T20:30Z followUp30',
      '2027-02-02T08:15Z followUp15',
      '2027-02-02T08:30Z followUp30',
      '2027-02-02T20:15Z followUp15',
      '2027-02-02T20:30Z followUp30',
    ]);
  });

  test('follows up a slot of the previous day after midnight', async () => {
    const plan = await createPlan({
      now: '2027-02-02T11:01Z',
      members: [
        {
          member: {timeZone: 'Pacific/Pago_Pago'},
          mutations: createDailyMedicine('Metformin', '23:50'),
        },
      ],
    });

    expect(plan.map(describeRequest)[0]).toBe('2027-02-02T11:05Z followUp15');
  });

  test('keeps a slot that shares its minute with a follow-up', async () => {
    const plan = await createPlan({
      mutations: createDailyMedicine('Metformin', '08:00', '08:15'),
    });

    expect(plan.map(describeRequest).slice(1, 3)).toEqual([
      '2027-02-01T08:15Z followUp15',
      '2027-02-01T08:15Z reminder',
    ]);
  });

  test('continues past day 7 until the request limit', async () => {
    const plan = await createPlan({mutations: createMedicineMutations()}, 120);

    expect(plan).toHaveLength(120);
    expect(plan.map(describeRequest).slice(-2)).toEqual([
      '2027-05-24T07:00Z reminder',
      '2027-05-25T06:59Z scheduleExpiry',
    ]);
  });

  test('reaches a dose 366 days ahead and then warns of expiry', async () => {
    const recurrence = {pattern: 'every_n_days', intervalDays: 366} as const;
    const plan = await createPlan({
      now: '2027-02-01T09:00Z',
      mutations: createMedicineMutations({
        version: {schedules: [createSchedule({recurrence})]},
      }),
    });

    expect(plan.map(describeRequest)).toEqual([
      '2028-02-02T08:00Z reminder',
      '2028-02-02T08:15Z followUp15',
      '2028-02-02T08:30Z followUp30',
      '2028-02-07T11:59Z scheduleExpiry',
    ]);
  });

  test.each([
    ['endDate', {endDate: '2027-02-05'}],
    ['maxDoseCount', {maxDoseCount: 5, courseStartedAt: '2027-02-01T00:00'}],
  ])(
    'has no expiry notice for a course that ends by %s',
    async (_, version) => {
      const plan = await createPlan({
        mutations: createMedicineMutations({version}),
      });

      expect(plan.map(describeRequest).at(-1)).toBe(
        '2027-02-05T08:00Z reminder',
      );
    },
  );

  test('combines two local times that daylight saving makes coincide', async () => {
    const plan = await createPlan({
      now: '2027-03-28T00:00Z',
      mutations: [
        ...createDailyMedicine('Metformin', '01:30'),
        ...createDailyMedicine('Ramipril', '02:30'),
      ],
    });

    expect(
      plan.filter(item => item.triggerAt === Date.parse('2027-03-28T01:30Z')),
    ).toMatchObject([{body: '2 medicines are due.'}]);
  });

  test('a snooze that ends before its slot removes none of its requests', async () => {
    const driver = await createReminderDriver({
      mutations: createMedicineMutations(),
    });

    await driver.dispatch(snoozeSlot(MORNING_SLOT));

    expect(await driver.listPendingOn('2027-02-01')).toEqual([
      '2027-02-01T08:00Z reminder',
      '2027-02-01T08:15Z followUp15',
      '2027-02-01T08:30Z followUp30',
    ]);
  });
});

describe('text', () => {
  const mutations = [
    ...createMedicineMutations({mealRelation: 'after'}),
    ...createMedicineMutations({name: 'Ramipril', version: {strength: '5 mg'}}),
  ];

  test('names no medicine by default', async () => {
    const [request] = await createPlan({mutations});

    expect(request).toMatchObject({
      title: '8:00\u00A0AM medicines for Margaret',
      body: '2 medicines are due.',
      actions: ['snooze'],
    });
  });

  test('lists the medicines and offers Taken all when names are shown', async () => {
    const [request] = await createPlan({
      mutations,
      areMedicineNamesShown: true,
    });

    expect(request).toMatchObject({
      body: 'Metformin 500 mg: 1 tablet, after food\nRamipril 5 mg: 1 tablet',
      actions: ['takenAll', 'snooze'],
    });
  });

  test('a follow-up asks whether the medicines were taken', async () => {
    const [, followUp] = await createPlan({mutations});

    expect(followUp?.body).toBe(
      '2 medicines are not marked yet. Did you take them?',
    );
  });

  test('omits Taken all for a list that the phone would cut short', async () => {
    const [request] = await createPlan({
      mutations: [...'ABCDEFGHIJ'].flatMap(name =>
        createMedicineMutations({name}),
      ),
      areMedicineNamesShown: true,
    });

    expect(request).toMatchObject({
      body: '10 medicines are due.\nA, B, C, D, E, F, G, H, I, J',
      actions: ['snooze'],
    });
  });

  test('names the zone of a member who lives elsewhere', async () => {
    const [request] = await createPlan({
      members: [
        {member: {name: 'Dad', timeZone: 'America/New_York'}, mutations},
      ],
    });

    expect(request).toMatchObject({
      title: '8:00\u00A0AM (New York) medicines for Dad',
      triggerAt: Date.parse('2027-02-01T13:00Z'),
    });
  });
});
