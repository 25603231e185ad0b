import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Settings of this phone, which are never sent to the server. */
type MemberSettingsState = {
  selectedMemberId: string | null;
  /** A member without an entry rings. */
  areNotificationsEnabled: Record<string, boolean>;
  /** By member id: the linked account's changes that the user has acknowledged. */
  dismissedChangeIds: Record<string, string[]>;
};

declare module '../../shared/store/types' {
  interface RootState {
    memberSettings: MemberSettingsState;
  }
}

const initialState: MemberSettingsState = {
  selectedMemberId: null,
  areNotificationsEnabled: {},
  dismissedChangeIds: {},
};

export const memberSettingsSlice = createSlice({
  name: 'memberSettings',
  initialState,
  reducers: {
    changesDismissed: (
      state,
      {payload}: PayloadAction<{memberId: string; changeIds: string[]}>,
    ) => {
      state.dismissedChangeIds[payload.memberId] = payload.changeIds;
    },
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

export const {changesDismissed, memberSelected, memberNotificationsChanged} =
  memberSettingsSlice.actions;
