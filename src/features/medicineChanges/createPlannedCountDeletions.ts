import type {Mutation, ScheduleVersion} from '../../shared/api/types';
import {convertToInstant, splitLocalDateTime} from '../../shared/time';
import type {MutationContext} from '../entities/commitMutations';

/** Deletes the stock counts that were entered for planned changes other than `keptVersions`. */
export const createPlannedCountDeletions = (
  {data, now}: MutationContext,
  medicineId: string,
  keptVersions: ScheduleVersion[],
): Mutation[] => {
  const keptInstants = keptVersions.map(({effectiveFrom}) => {
    const {localDate, timeOfDay} = splitLocalDateTime(effectiveFrom);
    return convertToInstant(localDate, timeOfDay, data.member.timeZone);
  });
  return Object.values(data.stockEntries)
    .filter(
      entry =>
        entry.medicineId === medicineId &&
        entry.at > Math.max(now, entry.createdAt) &&
        !keptInstants.includes(entry.at),
    )
    .map(({id}) => ({operation: 'delete', entityType: 'stockEntries', id}));
};
