import type {Member} from '../../shared/api/types';
import type {DateRange, LocalDate} from '../../shared/time';
import {isUnanswered, type Dose} from '../doses/dose';
import {buildSlotId, listScheduledSlots, type SlotId} from '../doses/slots';
import type {MemberData} from '../entities/memberData';

/** The unanswered doses of one slot. */
export type Reminder = {
  member: Member;
  slotId: SlotId;
  scheduledAt: number;
  doses: Dose[];
};

export const isSameSlot = (first: SlotId, second: SlotId): boolean =>
  first.memberId === second.memberId &&
  first.localDate === second.localDate &&
  first.timeOfDay === second.timeOfDay;

export const isReminderMissed = (reminder: Reminder): boolean =>
  reminder.doses.every(dose => dose.status === 'missed');

export const listMemberReminders = (
  data: MemberData,
  dateRange: DateRange,
  now: number,
): Reminder[] =>
  listScheduledSlots(data, dateRange, now)
    .map(slot => ({
      member: data.member,
      slotId: buildSlotId(data.member.id, slot),
      scheduledAt: slot.scheduledAt,
      doses: slot.doses.filter(isUnanswered),
    }))
    .filter(reminder => reminder.doses.length > 0);

export const listRemindersOnDate = (
  data: MemberData,
  localDate: LocalDate,
  now: number,
): Reminder[] =>
  listMemberReminders(data, {startDate: localDate, endDate: localDate}, now);

/** Returns undefined once the slot has no unanswered dose. */
export const findReminder = (
  members: MemberData[],
  slotId: SlotId,
  now: number,
): Reminder | undefined =>
  members
    .filter(data => data.member.id === slotId.memberId)
    .flatMap(data => listRemindersOnDate(data, slotId.localDate, now))
    .find(reminder => isSameSlot(reminder.slotId, slotId));
