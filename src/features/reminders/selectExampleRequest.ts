import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import {selectNow} from '../../shared/store/deviceSlice';
import type {RootState} from '../../shared/store/types';
import {createDoseRequest} from './doseRequests';
import {listPendingReminders} from './listPendingReminders';
import {createMessageRequest} from './messageNotifications';
import {listNotifiedMembers} from './selectors';

/** Returns the user's next reminder as it would look. Compare results by value. */
export const selectExampleRequest = (
  state: RootState,
  areMedicineNamesShown: boolean,
): NotificationRequest => {
  const now = selectNow(state);
  const [reminder] = listPendingReminders(
    listNotifiedMembers(state),
    now,
    1,
  ).reminders;
  if (!reminder) {
    const id = areMedicineNamesShown ? 'namedExample' : 'privateExample';
    return createMessageRequest(state, id, now);
  }
  return createDoseRequest(
    {...state, reminders: {...state.reminders, areMedicineNamesShown}},
    reminder,
    {id: 'example', triggerAt: reminder.scheduledAt},
  );
};
