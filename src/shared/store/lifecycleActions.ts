import {createAction} from '@reduxjs/toolkit';

/** The app is visible with its stored state loaded: at launch and on each return to it. */
export const appForegrounded = createAction('app/foregrounded');

export const appBackgrounded = createAction('app/backgrounded');

/** Stored state was loaded. Also dispatched in a background launch, with nothing mounted. */
export const stateLoaded = createAction('app/stateLoaded');

export const stateCleared = createAction('app/stateCleared');
