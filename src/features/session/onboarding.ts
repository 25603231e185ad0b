import {commitAction} from '../../shared/store/commitAction';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import type {AppThunk, RootState} from '../../shared/store/types';
import {selectUserId, userUpdated} from '../account/accountSlice';
import type {MemberData} from '../entities/memberData';
import {selectMemberDataById} from '../entities/selectors';
import {addMember} from '../members/addMember';
import {isOwnMember} from '../members/memberIdentity';
import {selectMembers} from '../members/selectors';
import {selectIsReminderSetupComplete} from '../reminders/remindersSlice';
import {selectHasCompletedFirstSync} from '../sync/selectors';

type OnboardingStage = 'restore' | 'ownName' | 'complete';

export const selectOnboardingStage = (state: RootState): OnboardingStage => {
  if (!selectHasCompletedFirstSync(state)) {
    return 'restore';
  }
  const userId = selectUserId(state);
  return selectMembers(state).some(member => isOwnMember(member, userId))
    ? 'complete'
    : 'ownName';
};

export const createOwnMember =
  (name: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(commitAction(userUpdated({displayName: name})));
    await dispatch(
      addMember({
        name,
        relation: 'self',
        timeZone: selectDeviceTimeZone(getState()),
        birthYear: null,
        allergies: null,
        conditions: null,
        emergencyContact: null,
      }),
    );
  };

const hasMedicines = (data: MemberData): boolean =>
  Object.keys(data.medicines).length > 0;

export const selectHasMedicines = (state: RootState): boolean =>
  Object.values(selectMemberDataById(state)).some(hasMedicines);

/** A user who joins a family saves no medicine, which is what otherwise opens the reminder set-up. */
export const selectDoSharedMedicinesNeedSetup = (state: RootState): boolean =>
  selectHasCompletedFirstSync(state) &&
  !selectIsReminderSetupComplete(state) &&
  Object.values(selectMemberDataById(state)).some(
    data =>
      data.member.ownerUserId !== selectUserId(state) && hasMedicines(data),
  );
