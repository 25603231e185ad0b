import {commitAction} from '../../shared/store/commitAction';
import {selectNow} from '../../shared/store/deviceSlice';
import type {AppThunk, RootState} from '../../shared/store/types';
import {MINUTE_MS} from '../../shared/time';
import {buildSlotId, type SlotId} from '../doses/slots';
import {isSameSlot} from './reminder';
import {slotSnoozed} from './remindersSlice';

const SNOOZE_DURATION_MS = 10 * MINUTE_MS;

export const snoozeSlot =
  (slotId: SlotId): AppThunk =>
  (dispatch, _getState, {services}) =>
    dispatch(
      commitAction(
        slotSnoozed({
          slotId: buildSlotId(slotId.memberId, slotId),
          snoozedUntil: services.clock.getTime() + SNOOZE_DURATION_MS,
        }),
      ),
    );

/** Returns the end of the slot's snooze, or null unless it ends after `instant`. */
export const selectSnoozedUntil = (
  state: RootState,
  slotId: SlotId,
  instant = selectNow(state),
): number | null =>
  state.reminders.snoozes.find(
    snooze =>
      isSameSlot(snooze.slotId, slotId) && snooze.snoozedUntil > instant,
  )?.snoozedUntil ?? null;
