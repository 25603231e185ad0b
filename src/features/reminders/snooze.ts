import {commitAction} from '../../shared/store/commitAction';
import {selectNow} from '../../shared/store/deviceSlice';
import type {AppThunk, RootState} from '../../shared/store/types';
import {MINUTE_MS} from '../../shared/time';
import type {SlotId} from '../doses/slots';
import {includesSlot, type Reminder} from './reminder';
import {isSameSlot, slotSnoozed, type Snooze} from './remindersSlice';

const SNOOZE_DURATION_MS = 10 * MINUTE_MS;

export const snoozeSlot =
  ({memberId, localDate, timeOfDay}: SlotId): AppThunk =>
  (dispatch, _getState, {services}) =>
    dispatch(
      commitAction(
        slotSnoozed({
          slotId: {memberId, localDate, timeOfDay},
          snoozedUntil: services.clock.getTime() + SNOOZE_DURATION_MS,
        }),
      ),
    );

/** Returns the instant at which the slot rings again, or null when no snooze is running. */
export const selectSnoozedUntil = (
  state: RootState,
  slotId: SlotId,
): number | null =>
  state.reminders.snoozes.find(
    snooze =>
      isSameSlot(snooze.slotId, slotId) &&
      snooze.snoozedUntil > selectNow(state),
  )?.snoozedUntil ?? null;

/** Includes a snooze that has already rung, since it still replaces the follow-ups. */
export const findLatestSnooze = (
  state: RootState,
  reminder: Reminder,
): Snooze | undefined =>
  state.reminders.snoozes
    .filter(({slotId}) => includesSlot(reminder, slotId))
    .at(-1);
