import {createSlice} from '@reduxjs/toolkit';

type RemindersState = {};

declare module '../../shared/store/types' {
  interface RootState {
    reminders: RemindersState;
  }
}

const initialState: RemindersState = {};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {},
});
