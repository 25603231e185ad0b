import type {Member} from '../../shared/api/types';

/** True when the member is the user, whichever account owns it. */
export const isOwnMember = (
  member: Member,
  userId: string | undefined,
): boolean =>
  member.ownerUserId === userId
    ? member.relation === 'self'
    : member.link?.isLinkedUserPatient === true;

/** Returns the name of one of a linked member's two accounts, or null for any other `userId`. */
export const findLinkedUserName = (
  {link, ownerUserId}: Member,
  userId: string,
): string | null => {
  if (link?.linkedUserId === userId) {
    return link.linkedUserName;
  }
  return link && ownerUserId === userId ? link.ownerName : null;
};
