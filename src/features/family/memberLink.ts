import type {Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {RootState} from '../../shared/store/types';
import {selectMutationQueue} from '../entities/selectors';
import {isOwnMember} from '../members/memberIdentity';

/** The other account of a linked member, and the user's part in the link. */
export type LinkPeer = {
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
export const describeRelation = (
  member: Member,
  userId: string | undefined,
): string => {
  if (isOwnMember(member, userId)) {
    return i18n.t('family:relation.self');
  }
  return member.ownerUserId === userId
    ? i18n.t(`family:relation.${member.relation}`)
    : i18n.t('family:sharedBy', {name: member.link?.ownerName});
};

/** True for another person whom the user added. Only such a member can be deleted on its own. */
export const isDependentMember = (
  member: Member,
  userId: string | undefined,
): boolean => member.ownerUserId === userId && member.relation !== 'self';
