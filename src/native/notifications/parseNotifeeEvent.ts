import {EventType, type Event} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationEvent} from '../../shared/services/ReminderScheduler';
import {parseRequest} from './notifeePayloads';

/** Returns null for an event that needs no handling. */
export const parseNotifeeEvent = ({
  type,
  detail: {notification, pressAction},
}: Event): NotificationEvent | null => {
  const target = parseRequest(notification)?.target;
  if (!target) {
    return null;
  }
  if (type === EventType.DELIVERED) {
    return {target, action: null, opensApp: false};
  }
  switch (pressAction?.id) {
    case 'default':
      return {target, action: null, opensApp: true};
    case 'snooze':
      return {target, action: 'snooze', opensApp: false};
    case 'takenAll':
      return {target, action: 'takenAll', opensApp: Platform.OS === 'ios'};
    // Creating a trigger emits an event, so handling every type would loop. Android also repeats
    // an old initial notification, without its `pressAction`, when it restores an activity.
    default:
      return null;
  }
};
