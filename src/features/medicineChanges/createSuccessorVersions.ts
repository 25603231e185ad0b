import {difference} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import type {Mutation, ScheduleVersion} from '../../shared/api/types';
import type {MutationContext} from '../entities/commitMutations';
import {
  getSuccessorFields,
  listScheduleVersions,
} from '../medicines/scheduleVersions';

export type VersionContent = Omit<
  ScheduleVersion,
  | 'id'
  | 'sequenceNumber'
  | 'replacedVersionIds'
  | 'createdAt'
  | 'createdByUserId'
>;

/**
 * Returns one version per item of `contents`, each replacing the versions before it. Those in
 * `keptHeadIds` are not replaced, so that a conflict with them is still asked about.
 */
export const createSuccessorVersions = (
  {data, userId, now}: MutationContext,
  contents: VersionContent[],
  keptHeadIds: string[],
): ScheduleVersion[] => {
  const versions: ScheduleVersion[] = [];
  for (const content of contents) {
    const {sequenceNumber, replacedVersionIds} = getSuccessorFields([
      ...listScheduleVersions(data, content.medicineId),
      ...versions,
    ]);
    versions.push({
      ...content,
      id: createUuid(),
      sequenceNumber,
      replacedVersionIds: difference(replacedVersionIds, keptHeadIds),
      createdAt: now,
      createdByUserId: userId,
    });
  }
  return versions;
};

export const createVersionMutation = (row: ScheduleVersion): Mutation => ({
  operation: 'create',
  entityType: 'scheduleVersions',
  row,
});
