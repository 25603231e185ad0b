import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {
  ChangesPage,
  Member,
  MemberProfile,
  Mutation,
} from '../../shared/api/types';
import type {EntitiesState} from './entitiesState';
import {
  queueMemberCreation,
  queueMemberDeletion,
  queueMutations,
} from './localChanges';
import {
  discardRejections,
  receiveResults,
  retryRejections,
  type ResultsBySequenceNumber,
  type SubjectKey,
} from './mutationResults';
import {
  receiveChanges,
  receiveMember,
  removeMember,
  replaceMember,
  type MemberReplacement,
} from './serverChanges';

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

/** The user deleted the member on this phone. `memberRemoved` follows once the server agrees. */
export const memberDeleted = createAction<{memberId: string}>(
  'entities/memberDeleted',
);

/** The member no longer exists for this user. */
export const memberRemoved = createAction<{memberId: string}>(
  'entities/memberRemoved',
);

/** The user is an unlinked patient, whose own copy has the same row ids under a new member id. */
export const memberReplaced = createAction<MemberReplacement>(
  'entities/memberReplaced',
);

export const membersReceived = createAction<Member[]>(
  'entities/membersReceived',
);

export const changesReceived = createAction<ChangesPage>(
  'entities/changesReceived',
);

export const resultsReceived = createAction<ResultsBySequenceNumber>(
  'entities/resultsReceived',
);

export const rejectionsRetried = createAction<SubjectKey>(
  'entities/rejectionsRetried',
);

export const rejectionsDiscarded = createAction<SubjectKey>(
  'entities/rejectionsDiscarded',
);

const initialState: EntitiesState = {
  members: {},
  mutationQueue: [],
  nextSequenceNumber: 0,
};

// Written without createSlice because Immer would deep-freeze every stored row.
export const entitiesReducer = (
  state: EntitiesState = initialState,
  action: UnknownAction,
): EntitiesState => {
  if (mutationsQueued.match(action)) {
    return queueMutations(state, action.payload);
  }
  if (memberCreated.match(action)) {
    return queueMemberCreation(state, action.payload);
  }
  if (memberDeleted.match(action)) {
    return queueMemberDeletion(state, action.payload.memberId);
  }
  if (memberRemoved.match(action)) {
    return removeMember(state, action.payload.memberId);
  }
  if (memberReplaced.match(action)) {
    return replaceMember(state, action.payload);
  }
  if (membersReceived.match(action)) {
    return action.payload.reduce(receiveMember, state);
  }
  if (changesReceived.match(action)) {
    return receiveChanges(state, action.payload);
  }
  if (resultsReceived.match(action)) {
    return receiveResults(state, action.payload);
  }
  if (rejectionsRetried.match(action)) {
    return retryRejections(state, action.payload);
  }
  if (rejectionsDiscarded.match(action)) {
    return discardRejections(state, action.payload);
  }
  return state;
};
