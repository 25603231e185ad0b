import {omit} from 'es-toolkit';
import type {Member, MemberProfile, Mutation} from '../../shared/api/types';
import {applyMutations} from './applyMutation';
import {
  setMemberData,
  type EntitiesState,
  type QueuedMutation,
} from './entitiesState';
import {getMemberSubject, getMutationSubject} from './getMutationSubject';
import {createEmptyMemberData} from './memberData';

const appendToQueue = (
  state: EntitiesState,
  entries: Omit<QueuedMutation, 'sequenceNumber'>[],
): EntitiesState => ({
  ...state,
  mutationQueue: state.mutationQueue.concat(
    entries.map((entry, index) => ({
      sequenceNumber: state.nextSequenceNumber + index,
      ...entry,
    })),
  ),
  nextSequenceNumber: state.nextSequenceNumber + entries.length,
});

export const queueMutations = (
  state: EntitiesState,
  {memberId, mutations}: {memberId: string; mutations: Mutation[]},
): EntitiesState => {
  const data = state.members[memberId];
  if (!data) {
    return state;
  }
  return appendToQueue(
    setMemberData(state, applyMutations(data, mutations)),
    mutations.map(mutation => ({
      memberId,
      mutation,
      subject: getMutationSubject(data, mutation),
    })),
  );
};

export const queueMemberCreation = (
  state: EntitiesState,
  {member, profile}: {member: Member; profile: MemberProfile},
): EntitiesState =>
  appendToQueue(setMemberData(state, createEmptyMemberData(member)), [
    {
      memberId: member.id,
      mutation: {operation: 'createMember', profile},
      subject: getMemberSubject(member),
    },
  ]);

/** Earlier mutations stay queued, because a linked patient's copy must include them. */
export const queueMemberDeletion = (
  state: EntitiesState,
  memberId: string,
): EntitiesState => {
  const data = state.members[memberId];
  if (!data) {
    return state;
  }
  return appendToQueue({...state, members: omit(state.members, [memberId])}, [
    {
      memberId,
      mutation: {operation: 'deleteMember'},
      subject: getMemberSubject(data.member),
    },
  ]);
};
