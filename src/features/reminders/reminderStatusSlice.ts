import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  DoseTarget,
  RefillTarget,
  ReminderPermissions,
} from '../../shared/services/ReminderScheduler';
import type {RootState} from '../../shared/store/types';

export type ScheduleStatus = {
  /** The instants of the first and last scheduled dose notification, or null without any. */
  period: {startAt: number; endAt: number} | null;
  hasFailed: boolean;
};

type OpenedTarget = DoseTarget | RefillTarget;

type ReminderStatusState = {
  permissions: ReminderPermissions;
  /** Null until the first reconciliation ends. */
  schedule: ScheduleStatus | null;
  /** The target of a tapped notification, until the navigator shows it. */
  openedTarget: OpenedTarget | null;
};

declare module '../../shared/store/types' {
  interface RootState {
    reminderStatus: ReminderStatusState;
  }
}

const initialState: ReminderStatusState = {
  permissions: {},
  schedule: null,
  openedTarget: null,
};

export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {
    permissionsChanged: (
      state,
      {payload}: PayloadAction<ReminderPermissions>,
    ) => {
      state.permissions = payload;
    },
    scheduleStatusChanged: (
      state,
      {payload}: PayloadAction<ScheduleStatus>,
    ) => {
      state.schedule = payload;
    },
    notificationOpened: (state, {payload}: PayloadAction<OpenedTarget>) => {
      state.openedTarget = payload;
    },
    openedTargetShown: state => {
      state.openedTarget = null;
    },
  },
});

export const {
  permissionsChanged,
  scheduleStatusChanged,
  notificationOpened,
  openedTargetShown,
} = reminderStatusSlice.actions;

export const selectReminderPermissions = (
  state: RootState,
): ReminderPermissions => state.reminderStatus.permissions;

export const selectScheduleStatus = (state: RootState): ScheduleStatus | null =>
  state.reminderStatus.schedule;

export const selectOpenedTarget = (state: RootState): OpenedTarget | null =>
  state.reminderStatus.openedTarget;
