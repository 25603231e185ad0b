import type {Mutation} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {mutationsQueued} from './entitiesSlice';
import type {MemberData} from './memberData';
import {selectMemberData} from './selectors';

export type MutationContext = {data: MemberData; userId: string; now: number};

/**
 * Stores the changed rows together with their queued mutations. `createMutations` runs inside
 * the commit, so a check that it makes cannot race with another tap or a pull.
 */
export const commitMutations =
  (
    memberId: string,
    createMutations: (context: MutationContext) => Mutation[],
  ): AppThunk =>
  (_dispatch, _getState, {persistence, services}) =>
    persistence.commit(state => {
      const data = selectMemberData(state, memberId);
      const {user} = state.account;
      if (!data || !user) {
        throw new Error(`memberId=${memberId} is not in the local store`);
      }
      const mutations = createMutations({
        data,
        userId: user.id,
        now: services.clock.getTime(),
      });
      return mutations.length > 0
        ? [mutationsQueued({memberId, mutations})]
        : [];
    });
