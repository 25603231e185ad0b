import type {Notification, TimestampTrigger} from '@notifee/react-native';

type TriggerEntry = {notification: Notification; trigger: TimestampTrigger};

const createAsyncMock = <Result>(result: Result) =>
  jest.fn(async (..._args: unknown[]) => result);

/** Replaces only Notifee's native module, so its JavaScript validators still run. */
export const createFakeNotifeeModule = () => {
  const triggers = new Map<string | undefined, TriggerEntry>();
  const settings = {
    authorizationStatus: 1,
    android: {alarm: 1},
    ios: {sound: 1},
  };
  return {
    triggers,
    settings,
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => settings,
    getTriggerNotifications: async () => [...triggers.values()],
    createTriggerNotification: jest.fn(
      async (notification: Notification, trigger: TimestampTrigger) => {
        triggers.set(notification.id, {notification, trigger});
      },
    ),
    cancelTriggerNotification: async (id: string) => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids: string[]) =>
      ids.forEach(id => triggers.delete(id)),
    createChannel: createAsyncMock(undefined),
    displayNotification: createAsyncMock(undefined),
    getChannel: createAsyncMock<object | null>(null),
    getDisplayedNotifications: createAsyncMock<object[]>([]),
    getInitialNotification: createAsyncMock<object | null>(null),
    isBatteryOptimizationEnabled: createAsyncMock(false),
    setNotificationCategories: createAsyncMock(undefined),
  };
};
