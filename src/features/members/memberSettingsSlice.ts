import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Settings of this phone, which are never sent to the server. */
type MemberSettingsState = {
  selectedMemberId: string | null;
  /** A member without an entry rings. */
  areNotificationsEnabled: Record<string, boolean>;
};

declare module '../../shared/store/types' {
  interface RootState {
    memberSettings: MemberSettingsState;
  }
}

const initialState: MemberSettingsState = {
  selectedMemberId: null,
  areNotificationsEnabled: {},
};

export const memberSettingsSlice = createSlice({
  name: 'memberSettings',
  initialState,
  reducers: {
    memberSelected: (state, {payload}: PayloadAction<string>) => {
      state.selectedMemberId = payload;
    },
    memberNotificationsChanged: (
      state,
      {payload}: PayloadAction<{memberId: string; isEnabled: boolean}>,
    ) => {
      state.areNotificationsEnabled[payload.memberId] = payload.isEnabled;
    },
  },
});

export const {memberSelected, memberNotificationsChanged} =
  memberSettingsSlice.actions;
