import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Member} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';
import {selectUserId} from '../account/accountSlice';
import type {MemberData} from '../entities/memberData';
import {selectMemberData, selectMemberDataById} from '../entities/selectors';
import {listVisibleMembers} from './listVisibleMembers';

/** The user's own member comes first. */
export const selectMembers = createSelector(
  [selectMemberDataById, selectUserId],
  (dataById, userId): Member[] =>
    listVisibleMembers(Object.values(dataById), userId),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectHasSeveralMembers = (state: RootState): boolean =>
  selectMembers(state).length > 1;

export const selectSelectedMemberData = (
  state: RootState,
): MemberData | undefined => {
  const members = selectMembers(state);
  const member =
    members.find(({id}) => id === state.memberSettings.selectedMemberId) ??
    members[0];
  return member && selectMemberData(state, member.id);
};

export const selectAreNotificationsEnabled = (
  state: RootState,
  memberId: string,
): boolean => state.memberSettings.areNotificationsEnabled[memberId] ?? true;
