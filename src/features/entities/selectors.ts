import type {RootState} from '../../shared/store/types';
import type {QueuedMutation} from './entitiesState';
import type {MemberData} from './memberData';

export const selectMemberDataById = (
  state: RootState,
): Record<string, MemberData> => state.entities.members;

/** Returns undefined once the member is deleted or unlinked, which another phone can cause. */
export const selectMemberData = (
  state: RootState,
  memberId: string,
): MemberData | undefined => state.entities.members[memberId];

export const selectMutationQueue = (state: RootState): QueuedMutation[] =>
  state.entities.mutationQueue;
