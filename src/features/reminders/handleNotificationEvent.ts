import type {
  DoseTarget,
  NotificationAction,
  NotificationEvent,
} from '../../shared/services/ReminderScheduler';
import type {AppThunk} from '../../shared/store/types';
import {answerDoses} from '../doses/answerDoses';
import {selectMemberData} from '../entities/selectors';
import {displayMessage} from './messageNotifications';
import {reconcileNotifications} from './reconcileNotifications';
import {listRemindersOnDate} from './reminder';
import {notificationOpened} from './reminderStatusSlice';
import {resolveMemberId} from './selectors';
import {selectSnoozedUntil, snoozeSlot} from './snooze';

const applyAction =
  (action: NotificationAction, target: DoseTarget): AppThunk =>
  async (dispatch, getState, {services}) => {
    const {doseKeys} = target;
    const slotId = resolveMemberId(getState(), target.slotId);
    const data = selectMemberData(getState(), slotId.memberId);
    if (!data) {
      return;
    }
    if (action === 'takenAll') {
      const now = services.clock.getTime();
      // An edit can have moved a listed dose to another time of that date.
      const reminders = listRemindersOnDate(data, slotId.localDate, now).filter(
        ({doses}) => doses.some(dose => doseKeys.includes(dose.key)),
      );
      for (const reminder of reminders) {
        await dispatch(
          answerDoses(reminder.slotId, {status: 'taken', doseKeys}),
        );
      }
    } else if (selectSnoozedUntil(getState(), slotId) === null) {
      await dispatch(snoozeSlot(slotId));
    }
  };

/**
 * Works with no component mounted, and resolves once the result is stored. A phone can report one
 * press twice, so repeating an event changes nothing.
 */
export const handleNotificationEvent =
  ({target, action, opensApp}: NotificationEvent): AppThunk =>
  async (dispatch, _getState, {persistence}) => {
    if (opensApp && (target.type === 'dose' || target.type === 'refill')) {
      dispatch(notificationOpened(target));
    }
    try {
      await persistence.loadState();
      if (action && target.type === 'dose') {
        await dispatch(applyAction(action, target));
      }
    } catch (error) {
      // The press has removed the notification, which would otherwise look like success.
      if (action) {
        await dispatch(displayMessage('actionFailed'));
      }
      throw error;
    }
    await dispatch(reconcileNotifications());
  };
