import type {Mutation, ScheduleVersion} from '../../shared/api/types';
import type {LocalDateTime} from '../../shared/time';
import type {MutationContext} from '../entities/commitMutations';
import type {VersionTimeline} from '../medicines/scheduleVersions';
import {
  createSuccessorVersions,
  createVersionMutation,
} from './createSuccessorVersions';

type CopyOptions = {
  effectiveFrom: LocalDateTime;
  getMode: (version: ScheduleVersion) => ScheduleVersion['mode'];
  keptHeadIds?: string[];
};

/**
 * Appends a copy of the timeline's version from `effectiveFrom`, then a copy of each pending
 * version. A new version overrides every pending one, so without the copies they would be lost.
 */
export const copyTimeline = (
  context: MutationContext,
  {version, pendingVersions}: VersionTimeline,
  {effectiveFrom, getMode, keptHeadIds = []}: CopyOptions,
): Mutation[] => {
  const copies = [{...version, effectiveFrom}, ...pendingVersions].map(
    source => ({...source, mode: getMode(source)}),
  );
  return createSuccessorVersions(context, copies, keptHeadIds).map(
    createVersionMutation,
  );
};
