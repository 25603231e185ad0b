import type {StartListening} from '../../shared/store/types';

export const addPageListeners = (_startListening: StartListening): void => {};
