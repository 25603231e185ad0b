import {isEqual, keyBy} from 'es-toolkit';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import type {AppThunk, RootState} from '../../shared/store/types';
import {findActiveReminder} from './findActiveReminder';
import {planNotifications} from './planNotifications';
import {isReminderMissed} from './reminder';
import {
  selectReminderPermissions,
  type ScheduleStatus,
} from './reminderStatusSlice';

/** A plan holds only future requests, but an inexact alarm fires up to an hour after its time. */
const isOverdueReminder = (
  state: RootState,
  request: NotificationRequest,
  now: number,
): boolean => {
  const reminder =
    request.triggerAt <= now && findActiveReminder(state, request, now);
  return Boolean(reminder && !isReminderMissed(reminder));
};

const getPlannedPeriod = (
  plan: NotificationRequest[],
): ScheduleStatus['period'] => {
  const instants = plan
    .filter(({target}) => target.type === 'dose')
    .map(request => request.triggerAt);
  return instants.length > 0
    ? {startAt: Math.min(...instants), endAt: Math.max(...instants)}
    : null;
};

/** Awaits each in turn, since Notifee does not order concurrent calls. Returns their errors. */
const runOperations = async (
  operations: (() => Promise<void>)[],
): Promise<unknown[]> => {
  const errors: unknown[] = [];
  for (const operation of operations) {
    await operation().catch(error => errors.push(error));
  }
  return errors;
};

export const updatePendingRequests =
  (shouldRecreateAll: boolean): AppThunk<Promise<ScheduleStatus>> =>
  async (_dispatch, getState, {services}) => {
    const {clock, crashReporter, reminderScheduler: scheduler} = services;
    const pending = await scheduler.listPending();
    const state = getState();
    const now = clock.getTime();
    const plan = planNotifications(state, now, scheduler.maxPendingCount);

    const plannedIds = new Set(plan.map(request => request.id));
    const pendingById = keyBy(pending, request => request.id);
    const obsolete = pending.filter(
      request =>
        !plannedIds.has(request.id) &&
        request.target.type !== 'message' &&
        !isOverdueReminder(state, request, now),
    );
    const changed = plan.filter(
      request =>
        shouldRecreateAll || !isEqual(request, pendingById[request.id]),
    );
    // Cancelling comes first, since iOS drops a request that exceeds its limit.
    const errors = await runOperations([
      ...obsolete.map(request => () => scheduler.cancel(request.id)),
      ...changed.map(request => () => scheduler.schedule(request)),
    ]);
    // iOS rejects every request while notifications are denied, which is not a defect.
    if (errors.length > 0 && selectReminderPermissions(state).notifications) {
      crashReporter.reportError(errors[0]);
    }
    return {period: getPlannedPeriod(plan), hasFailed: errors.length > 0};
  };
