import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';

type AccountState = {
  user: User | null;
  /** Stops sync and nothing else. */
  isSessionExpired: boolean;
};

declare module '../../shared/store/types' {
  interface RootState {
    account: AccountState;
  }
}

const initialState: AccountState = {user: null, isSessionExpired: false};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (state, {payload}: PayloadAction<User>) => {
      state.user = payload;
      state.isSessionExpired = false;
    },
    sessionExpired: state => {
      state.isSessionExpired = state.user !== null;
    },
  },
});

export const {signedIn, sessionExpired} = accountSlice.actions;

export const selectUser = (state: RootState): User | null => state.account.user;

export const selectUserId = (state: RootState): string | undefined =>
  state.account.user?.id;

export const selectIsSessionExpired = (state: RootState): boolean =>
  state.account.isSessionExpired;

export const selectTextSize = (state: RootState): User['textSize'] =>
  state.account.user?.textSize ?? 'large';
