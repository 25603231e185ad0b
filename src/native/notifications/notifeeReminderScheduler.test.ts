import {startNotifeeAdapter} from '../../../test/startNotifeeAdapter';
import {
  REMINDER_SOUNDS,
  type NotificationAction,
  type NotificationRequest,
} from '../../shared/services/ReminderScheduler';

// Values of Notifee's AlarmType and AndroidImportance.
const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;
const IMPORTANCE = {none: 0, low: 2, high: 4};

const REQUEST: NotificationRequest = {
  id: 'test',
  triggerAt: Date.parse('2027-02-01T09:00Z'),
  title: 'Title',
  body: 'First line\nSecond line',
  sound: 'chime',
  actions: [],
  target: {type: 'message'},
};

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', platform => {
  test('every kind of payload passes Notifee’s validators', async () => {
    const {scheduler, nativeModule, services} =
      await startNotifeeAdapter(platform);
    const actionSets: NotificationAction[][] = [
      [],
      ['snooze'],
      ['takenAll', 'snooze'],
    ];
    nativeModule.createTriggerNotification.mockClear();

    for (const sound of [...REMINDER_SOUNDS, 'default'] as const) {
      for (const actions of actionSets) {
        await scheduler.schedule({...REQUEST, sound, actions});
        await scheduler.display({...REQUEST, sound, actions});
        await scheduler.updateDisplayed({...REQUEST, sound, actions});
      }
    }

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(12);
    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(24);
    expect(services.crashReporter.errors).toEqual([]);
  });

  test('rejects a payload that Notifee’s validators refuse', async () => {
    const {scheduler} = await startNotifeeAdapter(platform);

    await expect(scheduler.schedule({...REQUEST, id: ''})).rejects.toThrow(
      'invalid notification ID',
    );
  });

  test('lists a request as it was scheduled', async () => {
    const {scheduler} = await startNotifeeAdapter(platform);

    await scheduler.schedule(REQUEST);

    expect(await scheduler.listPending()).toContainEqual(REQUEST);
  });

  test('schedules a request whose time has just passed', async () => {
    const {scheduler, nativeModule} = await startNotifeeAdapter(platform);

    await scheduler.schedule({
      ...REQUEST,
      triggerAt: Date.parse('2027-02-01T06:59:59Z'),
    });

    expect(nativeModule.triggers.get('test')?.trigger.timestamp).toBe(
      Date.parse('2027-02-01T07:00:02Z'),
    );
  });
});

describe('on ios', () => {
  test('a reminder is time-sensitive, with a sound and a registered category', async () => {
    const {firstTrigger, nativeModule} = await startNotifeeAdapter('ios');

    expect(firstTrigger?.notification.ios).toMatchObject({
      sound: 'chime.wav',
      interruptionLevel: 'timeSensitive',
      categoryId: 'takenAll-snooze',
    });
    expect(nativeModule.setNotificationCategories.mock.lastCall).toMatchObject([
      [{id: 'snooze'}, {id: 'takenAll-snooze'}],
    ]);
  });

  test('a name is not escaped', async () => {
    const {firstTrigger} = await startNotifeeAdapter('ios');

    expect(firstTrigger?.notification.body).toBe(
      'A&D <forte> 500 mg: 1 tablet',
    );
  });

  test('reports sounds that are turned off', async () => {
    const {scheduler, nativeModule} = await startNotifeeAdapter('ios');

    nativeModule.settings.ios.sound = 0;

    expect(await scheduler.getPermissions('chime')).toEqual({
      notifications: true,
      sound: false,
      backgroundRefresh: true,
    });
  });
});

describe('on android', () => {
  test('a reminder uses a high-importance channel with a sound', async () => {
    const {firstTrigger, nativeModule} = await startNotifeeAdapter('android');

    expect(firstTrigger?.notification.android?.channelId).toBe('chime-v1');
    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      {id: 'chime-v1', sound: 'chime', importance: IMPORTANCE.high},
    ]);
  });

  test('text is encoded as HTML', async () => {
    const {scheduler, nativeModule} = await startNotifeeAdapter('android');

    await scheduler.schedule({...REQUEST, title: 'A&D', body: '<5 mg\nB'});

    expect(nativeModule.triggers.get('test')?.notification).toMatchObject({
      title: 'A&amp;D',
      body: '&lt;5 mg<br>B',
      android: {style: {text: '&lt;5 mg<br>B'}},
    });
  });

  test.each([
    ['granted', 1, SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['denied', 0, SET_AND_ALLOW_WHILE_IDLE],
  ])(
    'sets a while-idle alarm with exact alarms %s',
    async (_name, alarm, type) => {
      const {scheduler, nativeModule} = await startNotifeeAdapter('android');
      nativeModule.settings.android.alarm = alarm;

      await scheduler.schedule(REQUEST);

      expect(nativeModule.triggers.get('test')?.trigger.alarmManager).toEqual({
        type,
      });
    },
  );

  test.each([
    ['is blocked', {importance: IMPORTANCE.none, soundURI: 'uri'}, false],
    ['is set to silent', {importance: IMPORTANCE.low, soundURI: 'uri'}, false],
    ['has no sound', {importance: IMPORTANCE.high}, false],
    [
      'has a system sound',
      {importance: IMPORTANCE.high, soundURI: 'uri'},
      true,
    ],
  ])('reports a channel that %s', async (_name, channel, sound) => {
    const {scheduler, nativeModule} = await startNotifeeAdapter('android');

    nativeModule.getChannel.mockResolvedValue(channel);

    expect(await scheduler.getPermissions('chime')).toMatchObject({sound});
  });
});
