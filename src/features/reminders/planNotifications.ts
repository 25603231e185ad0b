import {partition, sortBy} from 'es-toolkit';
import {i18n} from '../../shared/i18n';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {convertToInstant, MINUTE_MS} from '../../shared/time';
import {
  buildReminderId,
  createDoseRequest,
  type ReminderKind,
} from './doseRequests';
import {listPendingReminders} from './listPendingReminders';
import {findReminder, type Reminder} from './reminder';
import {selectReminderSound} from './remindersSlice';
import {listNotifiedMembers} from './selectors';
import {selectSnoozedUntil} from './snooze';

const FOLLOW_UPS = [
  {kind: 'followUp15', delayMs: 15 * MINUTE_MS},
  {kind: 'followUp30', delayMs: 30 * MINUTE_MS},
] as const;

const FUTURE_REMINDERS_WITH_FOLLOW_UPS = 3;

type Trigger = {reminder: Reminder; kind: ReminderKind; triggerAt: number};

const listSnoozeTriggers = (state: RootState, now: number): Trigger[] =>
  state.reminders.snoozes
    .filter(({snoozedUntil}) => snoozedUntil > now)
    .flatMap(({slotId, snoozedUntil}): Trigger[] => {
      const reminder = findReminder(listNotifiedMembers(state), slotId, now);
      // A zone change can move the slot to a time after its snooze.
      return reminder && reminder.scheduledAt < snoozedUntil
        ? [{reminder, kind: 'snooze', triggerAt: snoozedUntil}]
        : [];
    });

const listFollowUpTriggers = (
  state: RootState,
  reminder: Reminder,
  now: number,
): Trigger[] => {
  const {slotId, scheduledAt} = reminder;
  if (selectSnoozedUntil(state, slotId, scheduledAt)) {
    return [];
  }
  return FOLLOW_UPS.map(({kind, delayMs}) => ({
    reminder,
    kind,
    triggerAt: scheduledAt + delayMs,
  })).filter(({triggerAt}) => triggerAt > now);
};

/** Rings a minute before the first dose that has no request. */
const createExpiryRequest = (
  state: RootState,
  expiresAt: number,
): NotificationRequest => ({
  id: 'scheduleExpiry',
  triggerAt: expiresAt - MINUTE_MS,
  title: i18n.t('notification.expiryTitle', {ns: 'reminders'}),
  body: i18n.t('notification.expiryBody', {ns: 'reminders'}),
  sound: selectReminderSound(state),
  actions: [],
  target: {type: 'scheduleExpiry'},
});

/** Returns the requests that should be pending at `now`: at most `maxCount`, soonest first. */
export const planNotifications = (
  state: RootState,
  now: number,
  maxCount: number,
): NotificationRequest[] => {
  const {reminders, horizonDate} = listPendingReminders(
    listNotifiedMembers(state),
    now,
    maxCount,
  );
  const [due, future] = partition(reminders, item => item.scheduledAt <= now);
  const triggersByPriority = [
    ...listSnoozeTriggers(state, now),
    ...[...due, ...future.slice(0, FUTURE_REMINDERS_WITH_FOLLOW_UPS)].flatMap(
      reminder => listFollowUpTriggers(state, reminder, now),
    ),
    ...future.map((reminder): Trigger => ({
      reminder,
      kind: 'reminder',
      triggerAt: reminder.scheduledAt,
    })),
  ];
  // The last request is reserved for the expiry notice.
  const maxTriggerCount = maxCount - 1;
  const expiresAt = Math.min(
    ...triggersByPriority.slice(maxTriggerCount).map(item => item.triggerAt),
    horizonDate
      ? convertToInstant(horizonDate, '12:00', selectDeviceTimeZone(state))
      : Infinity,
  );
  const requests = sortBy(triggersByPriority, ['triggerAt'])
    .filter(({triggerAt}) => triggerAt < expiresAt)
    .map(({reminder, kind, triggerAt}) =>
      createDoseRequest(state, reminder, {
        id: buildReminderId(reminder, kind),
        triggerAt,
      }),
    );
  return expiresAt === Infinity
    ? requests
    : [...requests, createExpiryRequest(state, expiresAt)];
};
