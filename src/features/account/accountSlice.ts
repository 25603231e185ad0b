import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isEqual} from 'es-toolkit';
import type {Schemas, User} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';

type UserUpdate = Schemas['UserUpdate'];

type AccountState = {
  /** Includes `pendingUserUpdate`. */
  user: User | null;
  /** Changed fields that the server has not acknowledged. */
  pendingUserUpdate: UserUpdate | null;
  /** Stops sync and nothing else. */
  isSessionExpired: boolean;
  /** Holds the answer until there is a user to record it on. */
  isDisclaimerAccepted: boolean;
};

declare module '../../shared/store/types' {
  interface RootState {
    account: AccountState;
  }
}

const initialState: AccountState = {
  user: null,
  pendingUserUpdate: null,
  isSessionExpired: false,
  isDisclaimerAccepted: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    disclaimerAccepted: state => {
      state.isDisclaimerAccepted = true;
    },
    signedIn: (state, {payload}: PayloadAction<User>) => {
      state.user = {...payload, ...state.pendingUserUpdate};
      state.isSessionExpired = false;
    },
    userUpdated: (state, {payload}: PayloadAction<UserUpdate>) => {
      if (state.user) {
        Object.assign(state.user, payload);
        state.pendingUserUpdate = {...state.pendingUserUpdate, ...payload};
      }
    },
    /** `sentUpdate` is the update that the response acknowledges, or null after a read. */
    userReceived: (
      state,
      {payload}: PayloadAction<{user: User; sentUpdate: UserUpdate | null}>,
    ) => {
      if (state.user?.id !== payload.user.id) {
        return;
      }
      if (isEqual(state.pendingUserUpdate, payload.sentUpdate)) {
        state.pendingUserUpdate = null;
      }
      Object.assign(state.user, {...payload.user, ...state.pendingUserUpdate});
    },
    sessionExpired: state => {
      state.isSessionExpired = state.user !== null;
    },
  },
});

export const {
  disclaimerAccepted,
  signedIn,
  userUpdated,
  userReceived,
  sessionExpired,
} = accountSlice.actions;

export const selectUser = (state: RootState): User | null => state.account.user;

export const selectUserId = (state: RootState): string | undefined =>
  state.account.user?.id;

export const selectIsSessionExpired = (state: RootState): boolean =>
  state.account.isSessionExpired;

export const selectTextSize = (state: RootState): User['textSize'] =>
  state.account.user?.textSize ?? 'large';

export const selectIsDisclaimerAccepted = (state: RootState): boolean =>
  state.account.isDisclaimerAccepted;
