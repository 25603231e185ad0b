import {addDays, convertToLocalTime, DAY_MS, HOUR_MS} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {isUnanswered, MISSED_AFTER_MS} from './dose';
import {listScheduledSlots, listUpcomingSlots, type Slot} from './slots';

export type HomeAgenda = {
  /** One card each, in display order. */
  cardSlots: Slot[];
  todaySlots: Slot[];
  /** The first unanswered slot after `now`, within 7 days. */
  nextSlot: Slot | undefined;
};

const LOOKAHEAD_PAST_MIDNIGHT_MS = 3 * HOUR_MS;

const hasUnansweredDose = (slot: Slot): boolean =>
  slot.doses.some(isUnanswered);

// `isSlotOverdue` and `isSlotDue` depend on the time alone, so an answer moves no card.

export const isSlotOverdue = (slot: Slot, now: number): boolean =>
  now >= slot.scheduledAt + MISSED_AFTER_MS;

export const isSlotDue = (slot: Slot, now: number): boolean =>
  slot.scheduledAt <= now && !isSlotOverdue(slot, now);

/** Keeps the slots up to and including the first one with an unanswered dose. */
const takeThroughFirstUnanswered = (slots: Slot[]): Slot[] => {
  const index = slots.findIndex(hasUnansweredDose);
  return index === -1 ? slots : slots.slice(0, index + 1);
};

/**
 * The cards are the due slots, then the latest slot missed in the last 24 hours, then, if none is
 * due, today's next slot. A slot answered since `retainAnswersSince` keeps its position, so that
 * a second tap cannot land on another slot's button.
 */
export const getHomeAgenda = (
  data: MemberData,
  now: number,
  retainAnswersSince: number,
): HomeAgenda => {
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const slots = listScheduledSlots(
    data,
    {startDate: addDays(today, -1), endDate: addDays(today, 1)},
    now,
  );
  const openSlots = slots.filter(slot =>
    slot.doses.some(
      ({answer}) => !answer || answer.actedAt >= retainAnswersSince,
    ),
  );
  const dueSlots = openSlots.filter(slot => isSlotDue(slot, now));
  const missedSlots = openSlots.filter(
    slot => isSlotOverdue(slot, now) && now < slot.scheduledAt + DAY_MS,
  );
  const laterSlots = openSlots.filter(
    ({scheduledAt, localDate}) =>
      scheduledAt > now &&
      (localDate === today || scheduledAt <= now + LOOKAHEAD_PAST_MIDNIGHT_MS),
  );
  return {
    cardSlots: [
      ...dueSlots,
      ...takeThroughFirstUnanswered(missedSlots.reverse()),
      ...(dueSlots.length === 0 ? laterSlots.slice(0, 1) : []),
    ],
    todaySlots: slots.filter(slot => slot.localDate === today),
    nextSlot:
      slots.find(slot => slot.scheduledAt > now && hasUnansweredDose(slot)) ??
      listUpcomingSlots(data, now).find(hasUnansweredDose),
  };
};
