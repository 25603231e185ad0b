import {weakMapMemoize} from '@reduxjs/toolkit';
import {compact, groupBy} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import {compareText} from '../../shared/text/compareText';
import type {LocalDateTime} from '../../shared/time';
import type {MemberData} from '../entities/memberData';

// sequenceNumber precedes createdAt so that a wrong phone clock cannot undo a later edit.
const compareVersions = (
  first: ScheduleVersion,
  second: ScheduleVersion,
): number =>
  first.sequenceNumber - second.sequenceNumber ||
  first.createdAt - second.createdAt ||
  compareText(first.id, second.id);

const groupVersionsByMedicine = weakMapMemoize(
  (table: MemberData['scheduleVersions']) =>
    groupBy(
      Object.values(table).sort(compareVersions),
      version => version.medicineId,
    ),
);

/** Returns the medicine's versions, oldest first. */
export const listScheduleVersions = (
  data: MemberData,
  medicineId: string,
): ScheduleVersion[] =>
  groupVersionsByMedicine(data.scheduleVersions)[medicineId] ?? [];

export const findVersionInForce = (
  sortedVersions: ScheduleVersion[],
  localDateTime: LocalDateTime,
): ScheduleVersion | undefined =>
  sortedVersions
    .filter(version => version.effectiveFrom <= localDateTime)
    .at(-1);

/** Returns the versions that no version replaces. More than one is a conflict between phones. */
export const listHeadVersions = (
  sortedVersions: ScheduleVersion[],
): ScheduleVersion[] => {
  const replacedIds = new Set(
    sortedVersions.flatMap(version => version.replacedVersionIds),
  );
  return sortedVersions.filter(version => !replacedIds.has(version.id));
};

/** Returns the ordering fields of a new version that replaces every existing one. */
export const getSuccessorFields = (
  sortedVersions: ScheduleVersion[],
): Pick<ScheduleVersion, 'sequenceNumber' | 'replacedVersionIds'> => ({
  sequenceNumber: (sortedVersions.at(-1)?.sequenceNumber ?? 0) + 1,
  replacedVersionIds: listHeadVersions(sortedVersions).map(
    version => version.id,
  ),
});

export type VersionTimeline = {
  /** The version in force, or the first to come when none is. */
  version: ScheduleVersion;
  /** The versions that take effect later, soonest first. */
  pendingVersions: ScheduleVersion[];
};

/** Returns null when there is no version, which happens during a pull. */
export const findVersionTimeline = (
  sortedVersions: ScheduleVersion[],
  localDateTime: LocalDateTime,
): VersionTimeline | null => {
  const futureVersions = sortedVersions.filter(
    ({effectiveFrom}, index) =>
      effectiveFrom > localDateTime &&
      !findVersionInForce(sortedVersions.slice(index + 1), effectiveFrom),
  );
  const [version, ...pendingVersions] = compact([
    findVersionInForce(sortedVersions, localDateTime),
    ...futureVersions,
  ]);
  return version ? {version, pendingVersions} : null;
};
