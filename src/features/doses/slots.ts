import {buildLocalDateTime, type LocalTime} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import type {Dose} from './dose';
import {listDoses} from './listDoses';

export type SlotId = LocalTime & {memberId: string};

/** One member's doses at one minute: one row in a list and one notification. */
export type Slot = LocalTime & {scheduledAt: number; doses: Dose[]};

/** `sortedDoses` is a result of `listDoses`. */
export const groupIntoSlots = (sortedDoses: Dose[]): Slot[] => {
  const slots = new Map<string, Slot>();
  for (const dose of sortedDoses) {
    const {localDate, timeOfDay, scheduledAt} = dose;
    const slotKey = buildLocalDateTime(dose);
    const slot = slots.get(slotKey) ?? {
      localDate,
      timeOfDay,
      scheduledAt,
      doses: [],
    };
    slot.doses.push(dose);
    // After a zone change, an answered dose keeps the instant that it had in the previous zone.
    if (!dose.answer) {
      slot.scheduledAt = scheduledAt;
    }
    slots.set(slotKey, slot);
  }
  return [...slots.values()];
};

export const listSlotDoses = (
  data: MemberData,
  {localDate, timeOfDay}: LocalTime,
  now: number,
): Dose[] =>
  listDoses(data, {startDate: localDate, endDate: localDate}, now).filter(
    dose => dose.timeOfDay === timeOfDay,
  );
