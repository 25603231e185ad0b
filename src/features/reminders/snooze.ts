import {commitAction} from '../../shared/store/commitAction';
import {selectNow} from '../../shared/store/deviceSlice';
import type {AppThunk, RootState} from '../../shared/store/types';
import {MINUTE_MS} from '../../shared/time';
import type {SlotId} from '../doses/slots';
import {isSameSlot, slotSnoozed} from './remindersSlice';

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
