import {isEqual} from 'es-toolkit';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import type {AppThunk, RootState} from '../../shared/store/types';
import {createDoseRequest} from './doseRequests';
import {findActiveReminder} from './findActiveReminder';
import {isStockLow} from './lowStockNotifications';
import {isSameSlot} from './remindersSlice';

const isSuperseded = (
  {target, triggerAt}: NotificationRequest,
  displayed: NotificationRequest[],
): boolean =>
  target.type === 'dose' &&
  displayed.some(
    other =>
      other.triggerAt > triggerAt &&
      other.target.type === 'dose' &&
      isSameSlot(other.target.slotId, target.slotId),
  );

/** Returns what a displayed notification should show now, or undefined to remove it. */
const getCurrentRequest = (
  state: RootState,
  request: NotificationRequest,
  now: number,
): NotificationRequest | undefined => {
  switch (request.target.type) {
    case 'dose': {
      const reminder = findActiveReminder(state, request, now);
      return reminder && createDoseRequest(state, reminder, request);
    }
    case 'refill':
      return isStockLow(state, request.target, now) ? request : undefined;
    case 'scheduleExpiry':
      return undefined;
    case 'message':
      return request;
  }
};

/** Leaves one notification per slot, listing only its unanswered doses. */
export const updateDisplayedNotifications =
  (): AppThunk =>
  async (_dispatch, getState, {services: {clock, reminderScheduler}}) => {
    const displayed = await reminderScheduler.listDisplayed();
    for (const request of displayed) {
      const current = isSuperseded(request, displayed)
        ? undefined
        : getCurrentRequest(getState(), request, clock.getTime());
      if (!current) {
        await reminderScheduler.dismiss(request.id);
      } else if (!isEqual(current, request)) {
        await reminderScheduler.updateDisplayed(current);
      }
    }
  };
