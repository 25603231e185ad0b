import {zip} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import {buildLocalDateTime, convertToLocalTime} from '../../shared/time';
import type {MutationContext} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {
  findVersionTimeline,
  listHeadVersions,
  listScheduleVersions,
  type VersionTimeline,
} from '../medicines/scheduleVersions';
import {isSameDosage} from './dosage';

/** The schedule as one phone had it before it received the other phone's change. */
export type ConflictOption = VersionTimeline & {
  head: ScheduleVersion;
  /** `head` and every other head with an equal timeline. */
  headIds: string[];
};

/** Returns the versions that `version` replaces directly or indirectly, oldest first. */
export const listAncestorVersions = (
  sortedVersions: ScheduleVersion[],
  version: ScheduleVersion,
): ScheduleVersion[] => {
  const ancestorIds = new Set(version.replacedVersionIds);
  for (const {id, replacedVersionIds} of [...sortedVersions].reverse()) {
    if (ancestorIds.has(id)) {
      replacedVersionIds.forEach(replacedId => ancestorIds.add(replacedId));
    }
  }
  return sortedVersions.filter(({id}) => ancestorIds.has(id));
};

const isSameTimeline = (
  first: VersionTimeline,
  second: VersionTimeline,
): boolean =>
  first.version.mode === second.version.mode &&
  isSameDosage(first.version, second.version) &&
  first.pendingVersions.length === second.pendingVersions.length &&
  zip(first.pendingVersions, second.pendingVersions).every(
    ([firstPending, secondPending]) =>
      firstPending.effectiveFrom === secondPending.effectiveFrom &&
      isSameDosage(firstPending, secondPending),
  );

/** A pause that follows both edits holds for either schedule, since only Resume ends it. */
const applyLaterPause = (
  option: ConflictOption,
  latestOption: ConflictOption,
): ConflictOption => {
  const pauseVersion = (version: ScheduleVersion): ScheduleVersion => ({
    ...version,
    mode: 'paused',
  });
  const pausedOption = {
    ...option,
    version: pauseVersion(option.version),
    pendingVersions: option.pendingVersions.map(pauseVersion),
  };
  const isPausedLater =
    latestOption.version.mode === 'paused' &&
    latestOption.version.sequenceNumber > option.head.sequenceNumber;
  return isPausedLater &&
    option.version.mode !== 'stopped' &&
    !isSameTimeline(pausedOption, latestOption)
    ? pausedOption
    : option;
};

/**
 * Returns the distinct schedules that phones entered concurrently, the last in order first, or
 * an empty list when they agree.
 */
export const listConflictOptions = (
  data: MemberData,
  medicineId: string,
  now: number,
): ConflictOption[] => {
  const versions = listScheduleVersions(data, medicineId);
  const heads = listHeadVersions(versions);
  if (heads.length < 2) {
    return [];
  }
  const localTime = convertToLocalTime(now, data.member.timeZone);
  const options: ConflictOption[] = [];
  for (const head of heads.reverse()) {
    const timeline = findVersionTimeline(
      [...listAncestorVersions(versions, head), head],
      buildLocalDateTime(localTime),
    );
    const equalOption =
      timeline && options.find(option => isSameTimeline(option, timeline));
    if (equalOption) {
      equalOption.headIds.push(head.id);
    } else if (timeline) {
      options.push({...timeline, head, headIds: [head.id]});
    }
  }
  const [latestOption, ...otherOptions] = options;
  return latestOption && otherOptions.length > 0
    ? [
        latestOption,
        ...otherOptions.map(option => applyLaterPause(option, latestOption)),
      ]
    : [];
};

/** Returns the heads that a change must keep when it does not say which schedule is right. */
export const listConflictingHeadIds = (
  {data, now}: MutationContext,
  medicineId: string,
): string[] =>
  listConflictOptions(data, medicineId, now)
    .slice(1)
    .flatMap(option => option.headIds);
