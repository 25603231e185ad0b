import type {PermissionName} from '../../shared/services/ReminderScheduler';
import type {RootState} from '../../shared/store/types';
import type {MemberData} from '../entities/memberData';
import {selectMemberData, selectMemberDataById} from '../entities/selectors';
import {selectAreNotificationsEnabled} from '../members/selectors';
import {selectIsReminderSetupComplete} from './remindersSlice';
import {
  selectReminderPermissions,
  selectScheduleStatus,
} from './reminderStatusSlice';

// Battery optimisation is on by default and rarely delays an exact alarm, and background refresh
// only extends the schedule, so neither justifies a banner.
const ESSENTIAL_PERMISSION_NAMES: PermissionName[] = [
  'notifications',
  'sound',
  'exactAlarms',
];

type ReminderProblem = PermissionName | 'setupIncomplete' | 'scheduleFailed';

/** Returns the members whose notifications are enabled on this phone. */
export const listNotifiedMembers = (state: RootState): MemberData[] =>
  Object.values(selectMemberDataById(state)).filter(({member}) =>
    selectAreNotificationsEnabled(state, member.id),
  );

/** Returns `reference` with the id of the member's replacement, if it has one. */
export const resolveMemberId = <Reference extends {memberId: string}>(
  state: RootState,
  reference: Reference,
): Reference => {
  const memberId = state.reminders.replacementMemberIds[reference.memberId];
  // A replaced member is in the store again after being linked again.
  return memberId && !selectMemberData(state, reference.memberId)
    ? {...reference, memberId}
    : reference;
};

export const selectMissingEssentialPermission = (
  state: RootState,
): PermissionName | undefined =>
  ESSENTIAL_PERMISSION_NAMES.find(
    name => selectReminderPermissions(state)[name] === false,
  );

/** Returns the most serious reason for which a planned reminder may not ring. */
export const selectReminderProblem = (
  state: RootState,
): ReminderProblem | null => {
  const schedule = selectScheduleStatus(state);
  if (!schedule?.period && !schedule?.hasFailed) {
    return null;
  }
  if (!selectIsReminderSetupComplete(state)) {
    return 'setupIncomplete';
  }
  return (
    selectMissingEssentialPermission(state) ??
    (schedule.hasFailed ? 'scheduleFailed' : null)
  );
};
