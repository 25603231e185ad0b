import type {StartListening} from '../../shared/store/types';

export const addSyncListeners = (_startListening: StartListening): void => {};
