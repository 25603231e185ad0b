import {maxBy} from 'es-toolkit';
import type {Member} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import type {AppThunk, RootState} from '../../shared/store/types';
import {addDays, convertToLocalTime} from '../../shared/time';
import {selectUserId} from '../account/accountSlice';
import {isScheduledDose} from '../doses/dose';
import {listDoses} from '../doses/listDoses';
import {applyMutations} from '../entities/applyMutation';
import {commitMutations} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {selectMemberData, selectMemberDataById} from '../entities/selectors';
import {createTimeZoneMutations} from '../medicineChanges/createTimeZoneMutations';
import {isOwnMember} from '../members/memberIdentity';
import {isInDeviceTimeZone} from './isInDeviceTimeZone';
import {listPendingReminders} from './listPendingReminders';
import {listMemberReminders} from './reminder';
import {deviceTimeZoneAdopted, timeZoneAcknowledged} from './remindersSlice';
import {listNotifiedMembers} from './selectors';

const LAST_DOSE_SEARCH_DAY_COUNT = 7;
// Two zones differ by at most 26 hours.
const MAX_SHIFT_DAY_COUNT = 2;

type TimeZoneOutcome = {
  lastTakenAt: number | null;
  nextReminderAt: number | null;
  /** Reminders that are still to come, and whose time has already passed in this zone. */
  passedReminderCount: number;
};

export const listMembersInOtherZones = (state: RootState): Member[] =>
  listNotifiedMembers(state)
    .map(data => data.member)
    .filter(member => !isInDeviceTimeZone(state, member));

/** Returns the first member for whom the phone's zone is new. */
export const selectMemberWithTimeZoneQuestion = (
  state: RootState,
): Member | undefined =>
  listMembersInOtherZones(state).find(
    ({id}) =>
      !state.reminders.acknowledgedTimeZones[id]?.includes(
        selectDeviceTimeZone(state),
      ),
  );

/**
 * Returns the members that came to differ from the phone's zone without the phone moving: a
 * relative who lives elsewhere, or a member whose zone another phone has changed.
 */
export const listNewRemoteMembers = (
  state: RootState,
  previousState: RootState,
): Member[] =>
  Object.values(selectMemberDataById(state))
    .map(data => data.member)
    .filter(member => {
      const previous = selectMemberData(previousState, member.id)?.member;
      const isZoneNew = previous
        ? previous.timeZone !== member.timeZone
        : !isOwnMember(member, selectUserId(state));
      return isZoneNew && !isInDeviceTimeZone(state, member);
    });

/** Returns what happens around `now` if the member's times follow `timeZone`. */
export const getTimeZoneOutcome = (
  data: MemberData,
  timeZone: string,
  now: number,
): TimeZoneOutcome => {
  const context = {data, now, userId: data.member.ownerUserId};
  const movedData = applyMutations(
    data,
    createTimeZoneMutations(context, timeZone),
  );
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const dateRange = {
    startDate: addDays(today, -LAST_DOSE_SEARCH_DAY_COUNT),
    endDate: addDays(today, MAX_SHIFT_DAY_COUNT),
  };
  const takenInstants = listDoses(data, dateRange, now)
    .filter(isScheduledDose)
    .flatMap(dose => dose.answer?.takenAt ?? []);
  const countFutureReminders = (memberData: MemberData) =>
    listMemberReminders(memberData, dateRange, now).filter(
      ({scheduledAt}) => scheduledAt > now,
    ).length;
  const nextReminder = listPendingReminders([movedData], now, 1).reminders.find(
    ({scheduledAt}) => scheduledAt > now,
  );
  return {
    lastTakenAt: maxBy(takenInstants, instant => instant) ?? null,
    nextReminderAt: nextReminder?.scheduledAt ?? null,
    passedReminderCount: Math.max(
      0,
      countFutureReminders(data) - countFutureReminders(movedData),
    ),
  };
};

/** `timeZone` is the member's current zone, to keep it, or the phone's. */
export const answerTimeZoneQuestion =
  (memberId: string, timeZone: string): AppThunk =>
  async (dispatch, getState) => {
    const deviceTimeZone = selectDeviceTimeZone(getState());
    if (timeZone === deviceTimeZone) {
      await dispatch(commitAction(deviceTimeZoneAdopted({memberId})));
      await dispatch(
        commitMutations(memberId, context =>
          createTimeZoneMutations(context, timeZone),
        ),
      );
    } else {
      await dispatch(
        commitAction(
          timeZoneAcknowledged({memberId, timeZone: deviceTimeZone}),
        ),
      );
    }
  };
