import notifee, {EventType, type Event} from '@notifee/react-native';
import type {AppStore} from '../../app/store/createStore';
import {handleNotificationEvent} from '../../features/reminders/handleNotificationEvent';
import {reconcileNotifications} from '../../features/reminders/reconcileNotifications';
import {requestSync} from '../../features/sync/syncNow';
import {buildCategories} from './notifeePayloads';
import {parseNotifeeEvent} from './parseNotifeeEvent';
import {registerBackgroundFetch} from './registerBackgroundFetch';

/** Call synchronously in the entry file, since a headless task starts right after it has run. */
export const registerNotificationHandlers = ({
  dispatch,
  extra: {persistence, services},
}: AppStore): void => {
  const reportError = (error: unknown) =>
    services.crashReporter.reportError(error);

  // Keeps a headless task alive until an answer is sent and another phone's changes are scheduled.
  const syncAndReconcile = async () => {
    await dispatch(requestSync());
    await dispatch(reconcileNotifications());
  };

  const handleEvent = async (notifeeEvent: Event) => {
    const event = parseNotifeeEvent(notifeeEvent);
    if (event) {
      await dispatch(handleNotificationEvent(event))
        .then(syncAndReconcile)
        .catch(reportError);
    }
  };

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(detail => detail && handleEvent({type: EventType.PRESS, detail}))
    .catch(reportError);
  notifee.setNotificationCategories(buildCategories()).catch(reportError);

  // Reconciles before syncing too, since a slow network can use up the task's 30 seconds.
  registerBackgroundFetch(() =>
    persistence
      .loadState()
      .then(() => dispatch(reconcileNotifications()))
      .then(syncAndReconcile)
      .catch(reportError),
  );
};
