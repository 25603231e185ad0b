import type {StartListening} from '../../shared/store/types';

export const addReminderListeners = (
  _startListening: StartListening,
): void => {};
