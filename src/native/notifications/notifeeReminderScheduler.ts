import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import type {ReminderScheduler} from '../../shared/services/ReminderScheduler';
import {
  buildChannel,
  buildNotification,
  buildSilentNotification,
  buildTrigger,
  parseRequest,
} from './notifeePayloads';
import {
  getPermissions,
  isExactAlarmAllowed,
  openSettings,
} from './notifeePermissions';

// Every method is async because Notifee's validators throw synchronously.
export const notifeeReminderScheduler: ReminderScheduler = {
  // iOS drops requests beyond 64 without an error.
  maxPendingCount: Platform.OS === 'ios' ? 60 : 120,

  async schedule(request) {
    await notifee.createChannel(buildChannel(request.sound));
    const settings = await notifee.getNotificationSettings();
    await notifee.createTriggerNotification(
      buildNotification(request),
      buildTrigger(request.triggerAt, isExactAlarmAllowed(settings)),
    );
  },

  async cancel(id) {
    await notifee.cancelTriggerNotification(id);
  },

  async listPending() {
    const entries = await notifee.getTriggerNotifications();
    return entries.flatMap(entry => parseRequest(entry.notification) ?? []);
  },

  async display(request) {
    await notifee.createChannel(buildChannel(request.sound));
    await notifee.displayNotification(buildNotification(request));
  },

  async updateDisplayed(request) {
    await notifee.createChannel(buildChannel(request.sound));
    await notifee.displayNotification(buildSilentNotification(request));
  },

  async dismiss(id) {
    await notifee.cancelDisplayedNotification(id);
  },

  async listDisplayed() {
    const entries = await notifee.getDisplayedNotifications();
    return entries.flatMap(entry => parseRequest(entry.notification) ?? []);
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  getPermissions,
  openSettings,
};
