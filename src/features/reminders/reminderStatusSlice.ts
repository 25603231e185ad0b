import {createSlice} from '@reduxjs/toolkit';

type ReminderStatusState = {};

declare module '../../shared/store/types' {
  interface RootState {
    reminderStatus: ReminderStatusState;
  }
}

const initialState: ReminderStatusState = {};

export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState,
  reducers: {},
});
