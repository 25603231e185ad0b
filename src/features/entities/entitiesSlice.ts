import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import {omit} from 'es-toolkit';
import type {Member, MemberProfile, Mutation} from '../../shared/api/types';
import {applyMutation} from './applyMutation';
import {createEmptyMemberData, type MemberData} from './memberData';

type MemberMutation =
  | {operation: 'createMember'; profile: MemberProfile}
  | {operation: 'deleteMember'};

export type QueuedMutation = {
  sequenceNumber: number;
  memberId: string;
  mutation: Mutation | MemberMutation;
};

export type EntitiesState = {
  members: Record<string, MemberData>;
  mutationQueue: QueuedMutation[];
  nextSequenceNumber: number;
};

declare module '../../shared/store/types' {
  interface RootState {
    entities: EntitiesState;
  }
}

export const mutationsQueued = createAction<{
  memberId: string;
  mutations: Mutation[];
}>('entities/mutationsQueued');

export const memberCreated = createAction<{
  member: Member;
  profile: MemberProfile;
}>('entities/memberCreated');

export const memberDeleted = createAction<{memberId: string}>(
  'entities/memberDeleted',
);

const initialState: EntitiesState = {
  members: {},
  mutationQueue: [],
  nextSequenceNumber: 0,
};

const enqueueMutations = (
  state: EntitiesState,
  memberId: string,
  mutations: QueuedMutation['mutation'][],
): EntitiesState => ({
  ...state,
  mutationQueue: state.mutationQueue.concat(
    mutations.map((mutation, index) => ({
      sequenceNumber: state.nextSequenceNumber + index,
      memberId,
      mutation,
    })),
  ),
  nextSequenceNumber: state.nextSequenceNumber + mutations.length,
});

const setMemberData = (
  state: EntitiesState,
  data: MemberData,
): EntitiesState => ({
  ...state,
  members: {...state.members, [data.member.id]: data},
});

// Written without createSlice because Immer would deep-freeze every stored row.
export const entitiesReducer = (
  state: EntitiesState = initialState,
  action: UnknownAction,
): EntitiesState => {
  if (mutationsQueued.match(action)) {
    const {memberId, mutations} = action.payload;
    const data = state.members[memberId];
    return data
      ? enqueueMutations(
          setMemberData(state, mutations.reduce(applyMutation, data)),
          memberId,
          mutations,
        )
      : state;
  }
  if (memberCreated.match(action)) {
    const {member, profile} = action.payload;
    return enqueueMutations(
      setMemberData(state, createEmptyMemberData(member)),
      member.id,
      [{operation: 'createMember', profile}],
    );
  }
  if (memberDeleted.match(action)) {
    const {memberId} = action.payload;
    return enqueueMutations(
      {...state, members: omit(state.members, [memberId])},
      memberId,
      [{operation: 'deleteMember'}],
    );
  }
  return state;
};
