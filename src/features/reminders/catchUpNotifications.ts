import {differenceBy} from 'es-toolkit';
import type {AppThunk} from '../../shared/store/types';
import {convertToLocalTime} from '../../shared/time';
import {isDoseDue} from '../doses/dose';
import {getEarliestPendingTime} from '../doses/upcomingOccurrences';
import type {MemberData} from '../entities/memberData';
import {buildReminderId, createDoseRequest} from './doseRequests';
import {findReminder, listMemberReminders, type Reminder} from './reminder';
import {selectReminderPermissions} from './reminderStatusSlice';
import {listNotifiedMembers} from './selectors';

const listDueReminders = (data: MemberData, now: number): Reminder[] => {
  const dateRange = {
    startDate: getEarliestPendingTime(data, now).localDate,
    endDate: convertToLocalTime(now, data.member.timeZone).localDate,
  };
  return listMemberReminders(data, dateRange, now).filter(({doses}) =>
    doses.some(dose => isDoseDue(dose, now)),
  );
};

const hasNewDose = (
  {slotId, doses}: Reminder,
  previousData: MemberData,
  now: number,
): boolean => {
  const previousDoses = findReminder([previousData], slotId, now)?.doses ?? [];
  const previousDueDoses = previousDoses.filter(dose => isDoseDue(dose, now));
  return differenceBy(doses, previousDueDoses, dose => dose.key).length > 0;
};

/**
 * Rings at once for each dose that a pull has made due, since its reminder's time passed before
 * this phone knew of it. `previousData` is the member's data before the pull.
 */
export const notifyNewlyDueDoses =
  (previousData: MemberData): AppThunk =>
  async (_dispatch, getState, {services: {clock, reminderScheduler}}) => {
    const state = getState();
    if (selectReminderPermissions(state).notifications === false) {
      return;
    }
    const now = clock.getTime();
    const reminders = listNotifiedMembers(state)
      .filter(data => data.member.id === previousData.member.id)
      .flatMap(data => listDueReminders(data, now))
      .filter(reminder => hasNewDose(reminder, previousData, now));
    for (const reminder of reminders) {
      const id = buildReminderId(reminder, 'catchUp');
      await reminderScheduler.display(
        createDoseRequest(state, reminder, {id, triggerAt: now}),
      );
    }
  };
