import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {
  PermissionName,
  ReminderPermissions,
  ReminderSound,
} from '../../shared/services/ReminderScheduler';
import {buildChannelId} from './notifeePayloads';

export const isExactAlarmAllowed = ({android}: NotificationSettings): boolean =>
  android.alarm !== AndroidNotificationSetting.DISABLED;

/** A channel that does not exist yet is created audible. */
const isChannelAudible = async (sound: ReminderSound): Promise<boolean> => {
  const channel = await notifee.getChannel(buildChannelId(sound));
  if (!channel) {
    return true;
  }
  // A blocked channel has importance NONE. `sound` is absent when the user chose a system sound.
  const {importance = AndroidImportance.NONE, soundURI} = channel;
  return importance >= AndroidImportance.DEFAULT && Boolean(soundURI);
};

export const getPermissions = async (
  sound: ReminderSound,
): Promise<ReminderPermissions> => {
  const settings = await notifee.getNotificationSettings();
  const notifications =
    settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (Platform.OS === 'ios') {
    return {
      notifications,
      ...(notifications && {
        sound: settings.ios.sound === IOSNotificationSetting.ENABLED,
      }),
      backgroundRefresh:
        (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,
    };
  }
  return {
    notifications,
    ...(notifications && {sound: await isChannelAudible(sound)}),
    exactAlarms: isExactAlarmAllowed(settings),
    battery: !(await notifee.isBatteryOptimizationEnabled()),
  };
};

export const openSettings = async (
  name: PermissionName,
  sound: ReminderSound,
): Promise<void> => {
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  switch (name) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'sound':
      return notifee.openNotificationSettings(buildChannelId(sound));
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
    case 'backgroundRefresh':
      return notifee.openBatteryOptimizationSettings();
  }
};
