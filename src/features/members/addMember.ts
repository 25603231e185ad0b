import {v4 as createUuid} from 'uuid';
import type {Member, MemberProfile} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {selectUserId} from '../account/accountSlice';
import {memberCreated} from '../entities/entitiesSlice';

/** Resolves to the new member's id. */
export const addMember =
  (profile: MemberProfile): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {persistence, services}) => {
    const id = createUuid();
    await persistence.commit(state => {
      const ownerUserId = selectUserId(state);
      if (!ownerUserId) {
        throw new Error('addMember requires a signed-in user');
      }
      const member: Member = {
        ...profile,
        id,
        ownerUserId,
        linkStatus: 'none',
        link: null,
        version: 0,
        createdAt: services.clock.getTime(),
      };
      return [memberCreated({member, profile})];
    });
    return id;
  };
