import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import {escape} from 'es-toolkit';
import {Platform} from 'react-native';
import {i18n} from '../../shared/i18n';
import type {
  NotificationAction,
  NotificationRequest,
} from '../../shared/services/ReminderScheduler';
import {colors} from '../../shared/theme';

type Sound = NotificationRequest['sound'];

// Android fixes a channel's settings at creation, so changing one needs a new id.
const CHANNEL_VERSION = 1;
const VIBRATION_PATTERN_MS = [300, 600, 300, 600, 300, 600];
// Notifee rejects a timestamp that has passed, and iOS rounds it down to a second.
const MIN_TRIGGER_DELAY_MS = 2000;
const ACTION_SETS: NotificationAction[][] = [
  ['snooze'],
  ['takenAll', 'snooze'],
];

const t = i18n.getFixedT(null, 'reminders');

export const buildChannelId = (sound: Sound): string =>
  `${sound}-v${CHANNEL_VERSION}`;

export const buildChannel = (sound: Sound): AndroidChannel =>
  sound === 'default'
    ? {id: buildChannelId(sound), name: t('channel.lowStock'), sound}
    : {
        id: buildChannelId(sound),
        name: t('channel.reminders', {sound: t(`sound.${sound}`)}),
        sound,
        importance: AndroidImportance.HIGH,
        vibrationPattern: VIBRATION_PATTERN_MS,
      };

const buildCategoryId = (actions: NotificationAction[]): string =>
  actions.join('-');

/** "Taken all" opens the app, since iOS can lose a background action after a force-quit. */
export const buildCategories = (): IOSNotificationCategory[] =>
  ACTION_SETS.map(actions => ({
    id: buildCategoryId(actions),
    actions: actions.map(id => ({
      id,
      title: t(`action.${id}`),
      foreground: id === 'takenAll',
    })),
  }));

/** Android parses a notification's text as HTML. */
const encodeText = (text: string): string =>
  Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text;

export const buildNotification = (
  request: NotificationRequest,
): Notification => {
  const {id, sound, actions} = request;
  const body = encodeText(request.body);
  return {
    id,
    title: encodeText(request.title),
    body,
    data: {request: JSON.stringify(request)},
    android: {
      channelId: buildChannelId(sound),
      // API 24 and 25 have no channels, and read these two from the notification.
      sound,
      importance: AndroidImportance.HIGH,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: colors.accent,
      style: {type: AndroidStyle.BIGTEXT, text: body},
      showTimestamp: true,
      timestamp: request.triggerAt,
      pressAction: {id: 'default'},
      actions: actions.map(action => ({
        title: t(`action.${action}`),
        pressAction: {id: action},
      })),
    },
    ios: {
      ...(sound === 'default'
        ? {sound}
        : {sound: `${sound}.wav`, interruptionLevel: 'timeSensitive'}),
      ...(actions.length > 0 && {categoryId: buildCategoryId(actions)}),
    },
  };
};

export const buildSilentNotification = (
  request: NotificationRequest,
): Notification => {
  const {android, ios, ...notification} = buildNotification(request);
  return {
    ...notification,
    android: {...android, onlyAlertOnce: true},
    ios: {
      ...(ios?.categoryId && {categoryId: ios.categoryId}),
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {banner: false, sound: false, list: true},
    },
  };
};

/** Without the exact-alarm permission, Notifee drops an exact alarm and reports no error. */
export const buildTrigger = (
  triggerAt: number,
  isExactAlarmAllowed: boolean,
): TimestampTrigger => ({
  type: TriggerType.TIMESTAMP,
  timestamp: Math.max(triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
  alarmManager: {
    type: isExactAlarmAllowed
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
});

/** Returns undefined for a notification that the system made, such as a group summary. */
export const parseRequest = (
  notification: Notification | undefined,
): NotificationRequest | undefined => {
  const json = notification?.data?.request;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
};
