import {compact, orderBy} from 'es-toolkit';
import type {Medicine, ScheduleVersion} from '../../shared/api/types';
import {DAY_MS} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {
  findVersionInForce,
  listScheduleVersions,
} from '../medicines/scheduleVersions';
import {findLinkedUserName} from '../members/memberIdentity';
import {isSameDosage} from './dosage';
import {listAncestorVersions} from './scheduleConflicts';

const RECENT_CHANGE_MS = 2 * DAY_MS;

type ChangeKind =
  | 'added'
  | 'changed'
  | 'confirmed'
  | 'paused'
  | 'resumed'
  | 'stopped'
  | 'restarted';

export type MedicineChange = {
  kind: ChangeKind;
  medicine: Medicine;
  version: ScheduleVersion;
  /** The version that would apply without this change. Undefined for the first version. */
  previousVersion: ScheduleVersion | undefined;
  /** A later change replaced this one from its first minute. */
  isOverridden: boolean;
};

const getChangeKind = (
  version: ScheduleVersion,
  previousVersion: ScheduleVersion | undefined,
): ChangeKind => {
  if (!previousVersion) {
    return 'added';
  }
  if (version.mode !== previousVersion.mode) {
    if (version.mode === 'paused' || version.mode === 'stopped') {
      return version.mode;
    }
    if (previousVersion.mode === 'paused') {
      return 'resumed';
    }
    if (previousVersion.mode === 'stopped') {
      return 'restarted';
    }
  }
  return isSameDosage(version, previousVersion) ? 'confirmed' : 'changed';
};

/** A pending version is copied in the same save as the change that would override it. */
const isCopyOfPendingVersion = (
  version: ScheduleVersion,
  ancestors: ScheduleVersion[],
): boolean => {
  const parent = ancestors.at(-1);
  return (
    parent?.createdAt === version.createdAt &&
    parent.effectiveFrom < version.effectiveFrom &&
    ancestors.some(
      ancestor =>
        ancestor.effectiveFrom === version.effectiveFrom &&
        isSameDosage(ancestor, version),
    )
  );
};

const findChange = (
  medicine: Medicine,
  sortedVersions: ScheduleVersion[],
  version: ScheduleVersion,
): MedicineChange | null => {
  const ancestors = listAncestorVersions(sortedVersions, version);
  if (isCopyOfPendingVersion(version, ancestors)) {
    return null;
  }
  const previousVersion =
    findVersionInForce(ancestors, version.effectiveFrom) ?? ancestors.at(-1);
  const versionInForce =
    findVersionInForce(sortedVersions, version.effectiveFrom) ?? version;
  return {
    kind: getChangeKind(version, previousVersion),
    medicine,
    version,
    previousVersion,
    isOverridden: !isSameDosage(version, versionInForce),
  };
};

/** Returns one change per action that a person took, newest first. */
export const listMedicineChanges = (
  data: MemberData,
  medicine: Medicine,
): MedicineChange[] => {
  const versions = listScheduleVersions(data, medicine.id);
  return compact(
    versions.map(version => findChange(medicine, versions, version)),
  ).reverse();
};

/** Returns what the member's other linked account changed in the last two days, newest first. */
export const listRecentPeerChanges = (
  data: MemberData,
  userId: string | undefined,
  now: number,
): MedicineChange[] => {
  const isRecentPeerVersion = ({createdAt, createdByUserId}: ScheduleVersion) =>
    now - createdAt < RECENT_CHANGE_MS &&
    createdByUserId !== userId &&
    findLinkedUserName(data.member, createdByUserId) !== null;
  const changes = Object.values(data.medicines).flatMap(medicine => {
    const versions = listScheduleVersions(data, medicine.id);
    return versions
      .filter(isRecentPeerVersion)
      .map(version => findChange(medicine, versions, version));
  });
  return orderBy(
    compact(changes),
    [change => change.version.createdAt],
    ['desc'],
  );
};
