import type {Mutation} from '../../shared/api/types';
import {getImmediateEffectiveFrom} from '../doses/getImmediateEffectiveFrom';
import {listMedicineStates} from '../doses/medicineState';
import {applyMutation} from '../entities/applyMutation';
import type {MutationContext} from '../entities/commitMutations';
import {isResumable} from './changeMedicineMode';
import {copyTimeline} from './copyTimeline';
import {listConflictingHeadIds} from './scheduleConflicts';

/**
 * Moves the member to `timeZone`. A recent pause or stop is repeated when its local
 * `effectiveFrom` is still to come in that zone, since the medicine would ring until then.
 */
export const createTimeZoneMutations = (
  context: MutationContext,
  timeZone: string,
): Mutation[] => {
  const {data, now} = context;
  const memberUpdate: Mutation = {
    operation: 'update',
    entityType: 'member',
    fields: {timeZone},
  };
  const movedData = applyMutation(data, memberUpdate);
  const versionCopies = listMedicineStates(data, now)
    .filter(isResumable)
    .flatMap(state => {
      const {medicine, version} = state;
      const effectiveFrom = getImmediateEffectiveFrom(movedData, medicine, now);
      return effectiveFrom < version.effectiveFrom
        ? copyTimeline(context, state, {
            effectiveFrom,
            getMode: () => version.mode,
            keptHeadIds: listConflictingHeadIds(context, medicine.id),
          })
        : [];
    });
  return [memberUpdate, ...versionCopies];
};
