import type {UnknownAction} from '@reduxjs/toolkit';
import {union} from 'es-toolkit';
import {getResponseData} from '../../shared/api/errors';
import type {Member, Schemas} from '../../shared/api/types';
import type {RootState} from '../../shared/store/types';
import {
  memberRemoved,
  memberReplaced,
  membersReceived,
} from '../entities/entitiesSlice';
import {selectMemberDataById, selectMutationQueue} from '../entities/selectors';
import {
  memberNotificationsChanged,
  memberSelected,
} from '../members/memberSettingsSlice';
import {selectAreNotificationsEnabled} from '../members/selectors';
import type {SyncRun} from './syncRun';
import {listUnsentRecordActions} from './unsentRecords';

/** Includes a deleted member whose mutations are still queued. */
export const listLocalMemberIds = (state: RootState): string[] =>
  union(
    Object.keys(selectMemberDataById(state)),
    selectMutationQueue(state).map(entry => entry.memberId),
  );

const listRemovalActions = (
  state: RootState,
  {memberId, replacedByMemberId}: Schemas['MemberRemoval'],
  members: Member[],
): UnknownAction[] => {
  // The copy is absent if the user has since deleted it on another phone.
  const copy = members.find(member => member.id === replacedByMemberId);
  if (!copy) {
    return [
      ...listUnsentRecordActions(state, memberId),
      memberRemoved({memberId}),
    ];
  }
  const isEnabled = selectAreNotificationsEnabled(state, memberId);
  const isSelected = state.memberSettings.selectedMemberId === memberId;
  return [
    memberNotificationsChanged({memberId: copy.id, isEnabled}),
    memberReplaced({memberId, replacedByMemberId: copy.id}),
    membersReceived([copy]),
    ...(isSelected ? [memberSelected(copy.id)] : []),
  ];
};

/** Only an explicit removal deletes local data. A member's absence from the list does not. */
export const pullMemberList = async (run: SyncRun): Promise<void> => {
  const {members, removals} = getResponseData(
    await run.getClient().GET('/members'),
  );
  const localMemberIds = listLocalMemberIds(run.getState());
  // One commit each keeps a transaction within Android's limit on keys.
  for (const removal of removals) {
    if (localMemberIds.includes(removal.memberId)) {
      await run.commit(state => listRemovalActions(state, removal, members));
    }
  }
  await run.commit(() => [membersReceived(members)]);
};
