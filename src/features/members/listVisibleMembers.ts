import {partition, sortBy} from 'es-toolkit';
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

/** A patient who joins a family has two own members. An empty one is hidden behind the other. */
export const listVisibleMembers = (
  allData: MemberData[],
  userId: string | undefined,
): Member[] => {
  const [ownData, otherData] = partition(
    sortBy(allData, [data => data.member.createdAt]),
    data => isOwnMember(data.member, userId),
  );
  const usedOwnData = ownData.filter(isInUse);
  const visibleOwnData =
    usedOwnData.length > 0 ? usedOwnData : ownData.slice(0, 1);
  return [...visibleOwnData, ...otherData].map(data => data.member);
};
