import {isAnyOf} from '@reduxjs/toolkit';
import {
  selectDateTimeFormatter,
  selectDeviceTimeZone,
  selectNow,
} from '../../shared/store/deviceSlice';
import {
  appBackgrounded,
  appForegrounded,
  stateCleared,
  stateLoaded,
} from '../../shared/store/lifecycleActions';
import type {RootState, StartListening} from '../../shared/store/types';
import {MINUTE_MS} from '../../shared/time';
import {selectUser} from '../account/accountSlice';
import {changesReceived} from '../entities/entitiesSlice';
import {selectMemberData, selectMemberDataById} from '../entities/selectors';
import {notifyNewlyDueDoses} from './catchUpNotifications';
import {reconcileNotifications} from './reconcileNotifications';
import {timeZoneAcknowledged} from './remindersSlice';
import {listNewRemoteMembers} from './timeZoneChange';

// Lets the frame that answers a tap render before planning starts.
const RENDER_DELAY_MS = 100;
// `device.now` advances each minute in the foreground, so a larger step is a clock change.
const MAX_CLOCK_STEP_MS = 2 * MINUTE_MS;

const PLAN_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectMemberDataById,
  selectDateTimeFormatter,
  state => state.memberSettings.areNotificationsEnabled,
  state => state.reminders,
];

const hasPlanInputChanged = (state: RootState, previous: RootState): boolean =>
  PLAN_INPUT_SELECTORS.some(select => select(state) !== select(previous));

const hasClockChanged = (state: RootState, previous: RootState): boolean => {
  const stepMs = selectNow(state) - selectNow(previous);
  return stepMs < 0 || stepMs > MAX_CLOCK_STEP_MS;
};

const addReconciliationListeners = (startListening: StartListening): void => {
  let isInForeground = false;

  // A permission that was revoked and granted again in the background has deleted the alarms.
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, {dispatch, delay}) => {
      isInForeground = true;
      await delay(RENDER_DELAY_MS);
      await dispatch(reconcileNotifications({shouldRecreateAll: true}));
    },
  });

  // Android suspends timers in the background, so a delayed run cannot be left waiting.
  startListening({
    actionCreator: appBackgrounded,
    effect: async (_action, {dispatch}) => {
      isInForeground = false;
      await dispatch(reconcileNotifications());
    },
  });

  startListening({
    matcher: isAnyOf(stateLoaded, stateCleared),
    effect: (_action, {dispatch}) => dispatch(reconcileNotifications()),
  });

  startListening({
    // Without a user the stored state may not be loaded yet.
    predicate: (_action, state) => selectUser(state) !== null,
    effect: async (_action, {dispatch, delay, getState, getOriginalState}) => {
      const state = getState();
      const previous = getOriginalState();
      const shouldRecreateAll =
        selectDeviceTimeZone(state) !== selectDeviceTimeZone(previous) ||
        (isInForeground && hasClockChanged(state, previous));
      if (shouldRecreateAll || hasPlanInputChanged(state, previous)) {
        if (isInForeground) {
          await delay(RENDER_DELAY_MS);
        }
        await dispatch(reconcileNotifications({shouldRecreateAll}));
      }
    },
  });
};

const addCatchUpListener = (startListening: StartListening): void => {
  startListening({
    actionCreator: changesReceived,
    effect: async ({payload: page}, {dispatch, getOriginalState}) => {
      const previousData = selectMemberData(getOriginalState(), page.member.id);
      // A later page can hold the dose's answer.
      if (previousData && !page.hasMore) {
        await dispatch(notifyNewlyDueDoses(previousData));
      }
    },
  });
};

/** Suppresses the time-zone question unless it is this phone that has changed zone. */
const addRemoteMemberListener = (startListening: StartListening): void => {
  startListening({
    predicate: (_action, state, previous) =>
      selectUser(previous) !== null &&
      selectMemberDataById(state) !== selectMemberDataById(previous),
    effect: async (_action, {getState, getOriginalState, extra}) => {
      const timeZone = selectDeviceTimeZone(getState());
      const actions = listNewRemoteMembers(getState(), getOriginalState()).map(
        member => timeZoneAcknowledged({memberId: member.id, timeZone}),
      );
      if (actions.length > 0) {
        await extra.persistence.commit(() => actions);
      }
    },
  });
};

export const addReminderListeners = (startListening: StartListening): void => {
  addReconciliationListeners(startListening);
  addCatchUpListener(startListening);
  addRemoteMemberListener(startListening);
};
