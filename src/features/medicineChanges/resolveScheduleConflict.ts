import {differenceBy} from 'es-toolkit';
import type {Medicine, Mutation} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {convertToLocalTime} from '../../shared/time';
import type {Dose} from '../doses/dose';
import {getImmediateEffectiveFrom} from '../doses/getImmediateEffectiveFrom';
import {listDoses} from '../doses/listDoses';
import {applyMutation} from '../entities/applyMutation';
import {
  commitMutations,
  type MutationContext,
} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {copyTimeline} from './copyTimeline';
import {createPlannedCountDeletions} from './createPlannedCountDeletions';
import type {ConflictOption} from './scheduleConflicts';

const createResolution = (
  context: MutationContext,
  medicine: Medicine,
  option: ConflictOption,
): Mutation[] => [
  ...copyTimeline(context, option, {
    effectiveFrom: getImmediateEffectiveFrom(
      context.data,
      medicine,
      context.now,
    ),
    getMode: version => version.mode,
  }),
  ...createPlannedCountDeletions(context, medicine.id, option.pendingVersions),
];

export const resolveScheduleConflict = (
  memberId: string,
  option: ConflictOption,
): AppThunk =>
  commitMutations(memberId, context => {
    const medicine = context.data.medicines[option.head.medicineId];
    return medicine ? createResolution(context, medicine, option) : [];
  });

/** Returns today's pending doses that choosing `option` would remove. */
export const listDosesDroppedBy = (
  data: MemberData,
  medicine: Medicine,
  option: ConflictOption,
  now: number,
): Dose[] => {
  const {localDate} = convertToLocalTime(now, data.member.timeZone);
  const dateRange = {startDate: localDate, endDate: localDate};
  const context = {data, now, userId: option.head.createdByUserId};
  const resolvedData = createResolution(context, medicine, option).reduce(
    applyMutation,
    data,
  );
  return differenceBy(
    listDoses(data, dateRange, now, [medicine]),
    listDoses(resolvedData, dateRange, now, [medicine]),
    dose => dose.key,
  );
};
