import type {PermissionName} from '../../shared/services/ReminderScheduler';
import type {AppThunk} from '../../shared/store/types';
import {reconcileNotifications} from './reconcileNotifications';
import {selectReminderSound} from './remindersSlice';
import {selectReminderPermissions} from './reminderStatusSlice';

/** Resolves to true when notifications are allowed afterwards. */
export const requestNotificationPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {services}) => {
    await services.reminderScheduler.requestPermission();
    await dispatch(reconcileNotifications());
    return selectReminderPermissions(getState()).notifications === true;
  };

/** Prompts for notifications first, since iOS lists no such setting until the app has asked. */
export const openPermissionSettings =
  (name: PermissionName): AppThunk =>
  async (dispatch, getState, {services}) => {
    const isGranted =
      name === 'notifications' &&
      (await dispatch(requestNotificationPermission()));
    if (!isGranted) {
      await services.reminderScheduler.openSettings(
        name,
        selectReminderSound(getState()),
      );
    }
  };
