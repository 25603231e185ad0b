import {
  addDays,
  buildLocalDateTime,
  convertToInstant,
  convertToLocalTime,
  HOUR_MS,
  type DateRange,
  type LocalTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {isScheduledDose, type Dose} from './dose';
import {listDoses} from './listDoses';

const EARLY_ANSWER_THRESHOLD_MS = HOUR_MS;
const UPCOMING_DAY_COUNT = 7;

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

export const buildSlotId = (
  memberId: string,
  {localDate, timeOfDay}: LocalTime,
): SlotId => ({memberId, localDate, timeOfDay});

/** Two local times are one instant when daylight saving skips the earlier one. */
const isSameInstant = (
  first: LocalTime,
  second: LocalTime,
  timeZone: string,
): boolean =>
  convertToInstant(first.localDate, first.timeOfDay, timeZone) ===
  convertToInstant(second.localDate, second.timeOfDay, timeZone);

/** Includes an as-needed dose taken in that minute. */
export const listSlotDoses = (
  data: MemberData,
  slotTime: LocalTime,
  now: number,
): Dose[] =>
  listDoses(
    data,
    {startDate: slotTime.localDate, endDate: slotTime.localDate},
    now,
  ).filter(dose => isSameInstant(dose, slotTime, data.member.timeZone));

/** Returns one slot per instant, without as-needed doses. */
export const listScheduledSlots = (
  data: MemberData,
  dateRange: DateRange,
  now: number,
): Slot[] => {
  const doses = listDoses(data, dateRange, now).filter(isScheduledDose);
  const slots: Slot[] = [];
  for (const slot of groupIntoSlots(doses)) {
    const simultaneousSlot = slots.find(
      other =>
        other.scheduledAt === slot.scheduledAt &&
        isSameInstant(other, slot, data.member.timeZone),
    );
    if (simultaneousSlot) {
      simultaneousSlot.doses.push(...slot.doses);
    } else {
      slots.push(slot);
    }
  }
  return slots;
};

/** Returns the slots after `now`, up to the same local time 7 days later. */
export const listUpcomingSlots = (data: MemberData, now: number): Slot[] => {
  const {localDate, timeOfDay} = convertToLocalTime(now, data.member.timeZone);
  const endDate = addDays(localDate, UPCOMING_DAY_COUNT);
  const endTime = buildLocalDateTime({localDate: endDate, timeOfDay});
  return listScheduledSlots(data, {startDate: localDate, endDate}, now).filter(
    slot => slot.scheduledAt > now && buildLocalDateTime(slot) <= endTime,
  );
};

/** An early answer needs the user's confirmation. */
export const isEarlyAnswer = ({scheduledAt}: Dose, now: number): boolean =>
  scheduledAt - now > EARLY_ANSWER_THRESHOLD_MS;
