import {uniqBy} from 'es-toolkit';
import type {Medicine, Member} from '../../shared/api/types';
import {addDays, buildLocalDateTime, type DateRange} from '../../shared/time';
import type {Dose} from '../doses/dose';
import {listDoses} from '../doses/listDoses';
import type {SlotId} from '../doses/slots';
import type {MemberData} from '../entities/memberData';

/**
 * One member's unanswered doses at one instant. That is one slot, or two when daylight saving
 * makes their local times coincide; `slotId` is then the earlier.
 */
export type Reminder = {
  member: Member;
  slotId: SlotId;
  scheduledAt: number;
  doses: Dose[];
};

export const listMemberReminders = (
  data: MemberData,
  dateRange: DateRange,
  now: number,
  medicines?: Medicine[],
): Reminder[] => {
  const {member} = data;
  const reminders = new Map<number, Reminder>();
  for (const dose of listDoses(data, dateRange, now, medicines)) {
    const {answer, localDate, timeOfDay, scheduledAt} = dose;
    if (!answer) {
      const reminder = reminders.get(scheduledAt) ?? {
        member,
        slotId: {memberId: member.id, localDate, timeOfDay},
        scheduledAt,
        doses: [],
      };
      reminder.doses.push(dose);
      reminders.set(scheduledAt, reminder);
    }
  }
  return [...reminders.values()];
};

export const includesSlot = (reminder: Reminder, slotId: SlotId): boolean =>
  reminder.member.id === slotId.memberId &&
  reminder.doses.some(
    ({localDate, timeOfDay}) =>
      localDate === slotId.localDate && timeOfDay === slotId.timeOfDay,
  );

// Coinciding slots can lie on either side of midnight.
const getAdjacentDates = ({localDate}: SlotId): DateRange => ({
  startDate: addDays(localDate, -1),
  endDate: addDays(localDate, 1),
});

/** Returns undefined once the slot has no unanswered dose. */
export const findReminder = (
  members: MemberData[],
  slotId: SlotId,
  now: number,
): Reminder | undefined =>
  members
    .filter(data => data.member.id === slotId.memberId)
    .flatMap(data => listMemberReminders(data, getAdjacentDates(slotId), now))
    .find(reminder => includesSlot(reminder, slotId));

/** Returns the slots that now hold these unanswered doses of `slotId`; an edit can move them. */
export const listSlotsOfDoses = (
  data: MemberData,
  slotId: SlotId,
  doseKeys: string[],
  now: number,
): SlotId[] =>
  uniqBy(
    listDoses(data, getAdjacentDates(slotId), now).filter(
      dose => !dose.answer && doseKeys.includes(dose.key),
    ),
    buildLocalDateTime,
  ).map(({localDate, timeOfDay}) => ({...slotId, localDate, timeOfDay}));

export const isReminderMissed = (reminder: Reminder): boolean =>
  reminder.doses.every(dose => dose.status === 'missed');
