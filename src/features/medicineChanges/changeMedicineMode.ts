import type {Mutation} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {buildLocalDateTime, convertToLocalTime} from '../../shared/time';
import type {DoseOccurrence} from '../doses/dose';
import {getImmediateEffectiveFrom} from '../doses/getImmediateEffectiveFrom';
import {
  isActiveMedicine,
  listMedicineStates,
  type MedicineState,
} from '../doses/medicineState';
import {findNextOccurrence} from '../doses/upcomingOccurrences';
import {applyMutation} from '../entities/applyMutation';
import {
  commitMutations,
  type MutationContext,
} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {isAsNeeded} from '../medicines/regimen';
import {copyTimeline} from './copyTimeline';
import {listConflictingHeadIds} from './scheduleConflicts';

export type ResumeDecision = 'resume' | 'keepPaused' | 'stop';

type CreateModeChange = (
  context: MutationContext,
  state: MedicineState,
) => Mutation[];

export const isResumable = ({status}: MedicineState): boolean =>
  status === 'paused' || status === 'stopped';

const createPause: CreateModeChange = (context, state) =>
  isActiveMedicine(state)
    ? copyTimeline(context, state, {
        effectiveFrom: getImmediateEffectiveFrom(
          context.data,
          state.medicine,
          context.now,
        ),
        getMode: () => 'paused',
        keptHeadIds: listConflictingHeadIds(context, state.medicine.id),
      })
    : [];

const createStop: CreateModeChange = (context, state) =>
  state.status === 'stopped'
    ? []
    : copyTimeline(context, state, {
        effectiveFrom: getImmediateEffectiveFrom(
          context.data,
          state.medicine,
          context.now,
        ),
        getMode: () => 'stopped',
      });

// A dose from earlier today is not restored: it may have been given during the pause.
const createResumption: CreateModeChange = (context, state) =>
  isResumable(state)
    ? copyTimeline(context, state, {
        effectiveFrom: buildLocalDateTime(
          convertToLocalTime(context.now, context.data.member.timeZone),
        ),
        getMode: version => (isAsNeeded(version) ? 'as_needed' : 'scheduled'),
        keptHeadIds: listConflictingHeadIds(context, state.medicine.id),
      })
    : [];

const listStates = (
  {data, now}: MutationContext,
  medicineIds: string[],
): MedicineState[] =>
  listMedicineStates(data, now).filter(({medicine}) =>
    medicineIds.includes(medicine.id),
  );

export const pauseMedicines = (
  memberId: string,
  medicineIds: string[],
): AppThunk =>
  commitMutations(memberId, context =>
    listStates(context, medicineIds).flatMap(state =>
      createPause(context, state),
    ),
  );

export const stopMedicine = (memberId: string, medicineId: string): AppThunk =>
  commitMutations(memberId, context =>
    listStates(context, [medicineId]).flatMap(state =>
      createStop(context, state),
    ),
  );

/** `decisions` is keyed by medicine id. `resume` also starts a stopped medicine again. */
export const applyResumeDecisions = (
  memberId: string,
  decisions: Record<string, ResumeDecision>,
): AppThunk =>
  commitMutations(memberId, context =>
    listMedicineStates(context.data, context.now).flatMap(state => {
      switch (decisions[state.medicine.id]) {
        case 'resume':
          return createResumption(context, state);
        case 'stop':
          return createStop(context, state);
        default:
          return [];
      }
    }),
  );

export const findFirstDoseAfterResuming = (
  data: MemberData,
  state: MedicineState,
  now: number,
): DoseOccurrence | null => {
  const context = {data, now, userId: state.version.createdByUserId};
  return findNextOccurrence(
    createResumption(context, state).reduce(applyMutation, data),
    state.medicine.id,
    convertToLocalTime(now, data.member.timeZone),
  );
};
