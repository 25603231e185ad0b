import {i18n} from '../../shared/i18n';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import type {AppThunk, RootState} from '../../shared/store/types';
import {selectReminderSound} from './remindersSlice';

export const TEST_DELAY_SECONDS = 10;

type MessageId =
  'test' | 'soundPreview' | 'actionFailed' | 'privateExample' | 'namedExample';

export const createMessageRequest = (
  state: RootState,
  id: MessageId,
  triggerAt: number,
): NotificationRequest => ({
  id,
  triggerAt,
  title: i18n.t(`message.${id}.title`, {ns: 'reminders'}),
  body: i18n.t(`message.${id}.body`, {ns: 'reminders'}),
  sound: selectReminderSound(state),
  actions: [],
  target: {type: 'message'},
});

export const displayMessage =
  (id: MessageId): AppThunk =>
  (_dispatch, getState, {services: {clock, reminderScheduler}}) =>
    reminderScheduler.display(
      createMessageRequest(getState(), id, clock.getTime()),
    );

/** Scheduled like a real reminder, so it also tests the alarm and the locked phone. */
export const scheduleTestReminder =
  (): AppThunk =>
  (_dispatch, getState, {services: {clock, reminderScheduler}}) =>
    reminderScheduler.schedule(
      createMessageRequest(
        getState(),
        'test',
        clock.getTime() + TEST_DELAY_SECONDS * 1000,
      ),
    );
