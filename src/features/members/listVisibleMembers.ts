import {sortBy} from 'es-toolkit';
import type {Member} from '../../shared/api/types';
import type {MemberData} from '../entities/memberData';
import {isOwnMember} from './memberIdentity';

const isInUse = ({member, medicines, records}: MemberData): boolean =>
  [
    member.link,
    member.allergies,
    member.conditions,
    member.emergencyContact,
  ].some(Boolean) ||
  Object.keys(medicines).length + Object.keys(records).length > 0;

/** A patient who joins a family has several. A linked one comes first, then the newest. */
export const listOwnMemberData = (
  allData: MemberData[],
  userId: string | undefined,
): MemberData[] =>
  sortBy(
    allData.filter(({member}) => isOwnMember(member, userId)),
    [({member}) => (member.link ? 0 : 1), ({member}) => -member.createdAt],
  );

/** Hides an empty own member while the user has another. */
export const listVisibleMembers = (
  allData: MemberData[],
  userId: string | undefined,
): Member[] => {
  const ownData = listOwnMemberData(allData, userId);
  const usedOwnData = ownData.filter(isInUse);
  const visibleOwnData =
    usedOwnData.length > 0 ? usedOwnData : ownData.slice(-1);
  const otherData = sortBy(
    allData.filter(data => !ownData.includes(data)),
    [({member}) => member.createdAt],
  );
  return [...visibleOwnData, ...otherData].map(data => data.member);
};
