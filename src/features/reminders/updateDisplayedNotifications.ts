import {isEqual, orderBy} from 'es-toolkit';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import type {AppThunk, RootState} from '../../shared/store/types';
import {createDoseRequest} from './doseRequests';
import {findActiveReminder} from './findActiveReminder';
import {isStockLow} from './lowStockNotifications';
import {isSameSlot} from './reminder';

// Android silently drops new notifications once an app displays a few dozen.
const MAX_DISPLAYED_COUNT = 16;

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
    // A reminder that still has its buttons is the last to be removed.
    const displayed = orderBy(
      await reminderScheduler.listDisplayed(),
      [({actions}) => actions.length > 0, 'triggerAt'],
      ['desc', 'desc'],
    );
    for (const [index, request] of displayed.entries()) {
      const current =
        index >= MAX_DISPLAYED_COUNT || isSuperseded(request, displayed)
          ? undefined
          : getCurrentRequest(getState(), request, clock.getTime());
      if (!current) {
        await reminderScheduler.dismiss(request.id);
      } else if (!isEqual(current, request)) {
        await reminderScheduler.updateDisplayed(current);
      }
    }
  };
