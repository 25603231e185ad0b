import {v4 as createUuid} from 'uuid';
import type {Member, MemberProfile} from '../../shared/api/types';
import type {AppThunk, RootState} from '../../shared/store/types';
import {selectUserId} from '../account/accountSlice';
import {memberCreated} from '../entities/entitiesSlice';

export const createOwnedMember = (
  state: RootState,
  fields: MemberProfile & Pick<Member, 'id' | 'createdAt'>,
): Member => {
  const ownerUserId = selectUserId(state);
  if (!ownerUserId) {
    throw new Error('createOwnedMember requires a signed-in user');
  }
  return {...fields, ownerUserId, linkStatus: 'none', link: null, version: 0};
};

/** Resolves to the new member's id. */
export const addMember =
  (profile: MemberProfile): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {persistence, services}) => {
    const id = createUuid();
    await persistence.commit(state => {
      const createdAt = services.clock.getTime();
      const member = createOwnedMember(state, {...profile, id, createdAt});
      return [memberCreated({member, profile})];
    });
    return id;
  };
