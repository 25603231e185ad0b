import {addDays, convertToLocalTime} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listScheduledSlots, type Slot} from './slots';
import {getSlotStatus} from './slotStatus';

/** Returns the earliest slot that is due and has an unanswered dose. */
export const findDueSlot = (
  data: MemberData,
  now: number,
): Slot | undefined => {
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const dateRange = {startDate: addDays(today, -1), endDate: today};
  return listScheduledSlots(data, dateRange, now).find(
    slot => getSlotStatus(slot.doses, now) === 'due',
  );
};
