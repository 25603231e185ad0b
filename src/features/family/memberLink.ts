import type {Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {RootState} from '../../shared/store/types';
import {selectUserId} from '../account/accountSlice';
import {selectMemberDataById, selectMutationQueue} from '../entities/selectors';
import {isOwnMember} from '../members/memberIdentity';
import {selectMemberLabel} from '../members/memberLabel';
import {selectMembers} from '../members/selectors';

/** The other account of a linked member, and the user's part in the link. */
type LinkPeer = {
  name: string;
  userRole: 'owner' | 'ownerOfPatient' | 'patient' | 'caregiver';
};

export const findLinkPeer = (
  {link, ownerUserId}: Member,
  userId: string | undefined,
): LinkPeer | null => {
  if (!link) {
    return null;
  }
  return ownerUserId === userId
    ? {
        name: link.linkedUserName,
        userRole: link.isLinkedUserPatient ? 'ownerOfPatient' : 'owner',
      }
    : {
        name: link.ownerName,
        userRole: link.isLinkedUserPatient ? 'patient' : 'caregiver',
      };
};

export const selectHasPeerReceivedChanges = (
  state: RootState,
  {id, link, version}: Member,
): boolean =>
  link !== null &&
  link.peerSyncedVersion >= version &&
  !selectMutationQueue(state).some(entry => entry.memberId === id);

/** The stored relation is to the owner, so it says nothing to a linked account. */
export const selectRelationLabel = (
  state: RootState,
  member: Member,
): string => {
  const userId = selectUserId(state);
  if (isOwnMember(member, userId)) {
    return selectMemberLabel(state, member);
  }
  return member.ownerUserId === userId
    ? i18n.t(`family:relation.${member.relation}`)
    : i18n.t('family:sharedBy', {name: member.link?.ownerName});
};

/** True for another person whom the user added. */
export const isDependentMember = (
  member: Member,
  userId: string | undefined,
): boolean => member.ownerUserId === userId && member.relation !== 'self';

/** The first own member goes only with the account, which must also keep owning a `self` member. */
export const selectCanDeleteMember = (
  state: RootState,
  member: Member,
): boolean => {
  const userId = selectUserId(state);
  const ownedSelfIds = Object.values(selectMemberDataById(state))
    .map(data => data.member)
    .filter(
      ({ownerUserId, relation}) =>
        ownerUserId === userId && relation === 'self',
    )
    .map(({id}) => id);
  return ownedSelfIds.includes(member.id)
    ? ownedSelfIds.length > 1 && selectMembers(state)[0]?.id !== member.id
    : isDependentMember(member, userId);
};
