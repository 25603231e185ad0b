import {isEqual, keyBy, omit, partition} from 'es-toolkit';
import type {
  ChangesPage,
  Medicine,
  Member,
  Mutation,
} from '../../shared/api/types';
import {isKnownTimeZone} from '../../shared/time';
import {applyMutations} from './applyMutation';
import {deleteRows} from './deleteRows';
import {
  listMemberQueue,
  setMemberData,
  type EntitiesState,
} from './entitiesState';
import {createEmptyMemberData, type MemberData} from './memberData';
import {upsertRows} from './upsertRows';

export type MemberReplacement = {memberId: string; replacedByMemberId: string};

/**
 * The queued mutations to apply again on top of server data. A create is not among them: its row
 * is already stored, and repeating it would erase a `storageKey` or restore a deleted row.
 */
const listReplayedMutations = (
  state: EntitiesState,
  memberId: string,
): Mutation[] =>
  listMemberQueue(state, memberId)
    .map(entry => entry.mutation)
    .filter(
      mutation =>
        mutation.operation === 'update' || mutation.operation === 'delete',
    );

export const receiveMember = (
  state: EntitiesState,
  serverMember: Member,
): EntitiesState => {
  const isDeletionQueued = listMemberQueue(state, serverMember.id).some(
    ({mutation, rejectionReason}) =>
      mutation.operation === 'deleteMember' && !rejectionReason,
  );
  const data = state.members[serverMember.id];
  // A newer release on another phone can choose a zone that this one has no offsets for.
  const timeZone = isKnownTimeZone(serverMember.timeZone)
    ? serverMember.timeZone
    : data?.member.timeZone;
  if (isDeletionQueued || !timeZone) {
    return state;
  }
  const emptyData = createEmptyMemberData({...serverMember, timeZone});
  const {member} = applyMutations(
    emptyData,
    listReplayedMutations(state, serverMember.id),
  );
  return isEqual(data?.member, member)
    ? state
    : setMemberData(state, {...(data ?? emptyData), member});
};

const stageNewMedicines = (
  previous: MemberData,
  next: MemberData,
): MemberData => {
  const isNew = ({id}: Medicine) => !previous.medicines[id];
  const [stagedMedicines, medicines] = partition(
    Object.values(next.medicines),
    isNew,
  );
  return {...next, stagedMedicines, medicines: keyBy(medicines, ({id}) => id)};
};

export const receiveChanges = (
  previousState: EntitiesState,
  page: ChangesPage,
): EntitiesState => {
  const state = receiveMember(previousState, page.member);
  const data = state.members[page.member.id];
  if (!data || data.syncedVersion === page.version) {
    return state;
  }
  const rows = {
    ...page.rows,
    medicines: [...data.stagedMedicines, ...page.rows.medicines],
  };
  const nextData = applyMutations(
    deleteRows(upsertRows(data, rows), page.deletions),
    listReplayedMutations(state, page.member.id),
  );
  return setMemberData(state, {
    ...(page.hasMore
      ? stageNewMedicines(data, nextData)
      : {...nextData, stagedMedicines: []}),
    syncedVersion: page.version,
  });
};

export const removeMember = (
  state: EntitiesState,
  memberId: string,
): EntitiesState => ({
  ...state,
  members: omit(state.members, [memberId]),
  mutationQueue: state.mutationQueue.filter(
    entry => entry.memberId !== memberId,
  ),
});

/** Moves the rows too, so that reminders continue even if the copy is never pulled. */
export const replaceMember = (
  state: EntitiesState,
  {memberId, replacedByMemberId}: MemberReplacement,
): EntitiesState => {
  const replaceId = (id: string) => (id === memberId ? replacedByMemberId : id);
  const nextState = {
    ...state,
    members: omit(state.members, [memberId]),
    mutationQueue: state.mutationQueue
      .filter(
        entry =>
          entry.memberId !== memberId ||
          entry.mutation.operation !== 'deleteMember',
      )
      .map(entry => ({
        ...entry,
        memberId: replaceId(entry.memberId),
        subject: {...entry.subject, id: replaceId(entry.subject.id)},
      })),
  };
  const data = state.members[memberId];
  return data
    ? setMemberData(nextState, {
        ...data,
        member: {...data.member, id: replacedByMemberId},
        syncedVersion: 0,
      })
    : nextState;
};
