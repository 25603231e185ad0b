import {v4 as createUuid} from 'uuid';
import type {Mutation, ScheduleVersion} from '../../shared/api/types';
import type {LocalDateTime} from '../../shared/time';
import type {MutationContext} from '../entities/commitMutations';
import {
  getSuccessorFields,
  listScheduleVersions,
  type VersionTimeline,
} from '../medicines/scheduleVersions';

type CopyOptions = {
  effectiveFrom: LocalDateTime;
  getMode: (version: ScheduleVersion) => ScheduleVersion['mode'];
  /** Head versions that stay heads, so that a conflict with them is still asked about. */
  keptHeadIds?: string[];
};

/**
 * Appends a copy of the timeline's version from `effectiveFrom`, then a copy of each pending
 * version. A new version overrides every pending one, so without the copies they would be lost.
 */
export const copyTimeline = (
  {data, userId, now}: MutationContext,
  {version, pendingVersions}: VersionTimeline,
  {effectiveFrom, getMode, keptHeadIds = []}: CopyOptions,
): Mutation[] => {
  const versions = [...listScheduleVersions(data, version.medicineId)];
  const mutations: Mutation[] = [];
  for (const source of [{...version, effectiveFrom}, ...pendingVersions]) {
    const {sequenceNumber, replacedVersionIds} = getSuccessorFields(versions);
    const row = {
      ...source,
      id: createUuid(),
      sequenceNumber,
      replacedVersionIds: replacedVersionIds.filter(
        id => !keptHeadIds.includes(id),
      ),
      mode: getMode(source),
      createdAt: now,
      createdByUserId: userId,
    };
    versions.push(row);
    mutations.push({operation: 'create', entityType: 'scheduleVersions', row});
  }
  return mutations;
};
