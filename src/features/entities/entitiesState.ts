import type {MemberProfile, Mutation, Schemas} from '../../shared/api/types';
import type {MutationSubject} from './getMutationSubject';
import type {MemberData} from './memberData';

type MemberMutation =
  | {operation: 'createMember'; profile: MemberProfile}
  | {operation: 'deleteMember'};

export type QueuedMutation = {
  sequenceNumber: number;
  memberId: string;
  mutation: Mutation | MemberMutation;
  subject: MutationSubject;
  /** A rejected mutation stays applied locally, and is not sent until the user retries it. */
  rejectionReason?: Schemas['RejectionReason'];
};

export type EntitiesState = {
  members: Record<string, MemberData>;
  mutationQueue: QueuedMutation[];
  nextSequenceNumber: number;
};

export const isBatchMutation = (
  mutation: QueuedMutation['mutation'],
): mutation is Mutation => 'entityType' in mutation;

export const listMemberQueue = (
  state: EntitiesState,
  memberId: string,
): QueuedMutation[] =>
  state.mutationQueue.filter(entry => entry.memberId === memberId);

export const setMemberData = (
  state: EntitiesState,
  data: MemberData,
): EntitiesState => ({
  ...state,
  members: {...state.members, [data.member.id]: data},
});
