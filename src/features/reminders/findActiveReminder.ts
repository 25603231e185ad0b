import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import type {RootState} from '../../shared/store/types';
import {findReminder, type Reminder} from './reminder';
import {listNotifiedMembers, resolveMemberId} from './selectors';
import {selectSnoozedUntil} from './snooze';

/** Returns the reminder of a past request, unless it was answered, postponed or snoozed since. */
export const findActiveReminder = (
  state: RootState,
  {target, triggerAt}: NotificationRequest,
  now: number,
): Reminder | undefined => {
  if (target.type !== 'dose') {
    return undefined;
  }
  const slotId = resolveMemberId(state, target.slotId);
  const reminder = findReminder(listNotifiedMembers(state), slotId, now);
  if (!reminder || reminder.scheduledAt > triggerAt) {
    return undefined;
  }
  return selectSnoozedUntil(state, slotId, triggerAt) ? undefined : reminder;
};
