import type {RootState} from '../../shared/store/types';
import type {MemberData} from './memberData';

export const selectMemberDataById = (
  state: RootState,
): Record<string, MemberData> => state.entities.members;

/** Returns undefined once the member is deleted or unlinked, which another phone can cause. */
export const selectMemberData = (
  state: RootState,
  memberId: string,
): MemberData | undefined => state.entities.members[memberId];
