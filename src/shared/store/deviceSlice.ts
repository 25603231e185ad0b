import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  createDateTimeFormatter,
  resolveDeviceTimeZone,
  truncateToMinute,
  type DateTimeSettings,
} from '../time';
import type {AppThunk, RootState} from './types';

type DeviceState = DateTimeSettings & {
  /** The start of the current minute, so that a commit alone renders no screen again. */
  now: number;
  timeZone: string;
  isOnline: boolean;
};

declare module './types' {
  interface RootState {
    device: DeviceState;
  }
}

const initialState: DeviceState = {
  now: 0,
  timeZone: 'UTC',
  uses24HourClock: false,
  isMonthFirst: false,
  isOnline: true,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateChanged: (
      state,
      {payload}: PayloadAction<Partial<DeviceState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const {deviceStateChanged} = deviceSlice.actions;

export const refreshDeviceState =
  (): AppThunk<void> =>
  (dispatch, _getState, {services: {clock, deviceLocale}}) => {
    dispatch(
      deviceStateChanged({
        now: truncateToMinute(clock.getTime()),
        timeZone: resolveDeviceTimeZone(deviceLocale.getTimeZone()),
        ...deviceLocale.getDateTimeSettings(),
      }),
    );
  };

export const selectNow = (state: RootState): number => state.device.now;

export const selectIsOnline = (state: RootState): boolean =>
  state.device.isOnline;

export const selectDeviceTimeZone = (state: RootState): string =>
  state.device.timeZone;

export const selectUses24HourClock = (state: RootState): boolean =>
  state.device.uses24HourClock;

export const selectIsMonthFirst = (state: RootState): boolean =>
  state.device.isMonthFirst;

export const selectDateTimeFormatter = createSelector(
  [selectUses24HourClock, selectIsMonthFirst],
  (uses24HourClock, isMonthFirst) =>
    createDateTimeFormatter({uses24HourClock, isMonthFirst}),
);
