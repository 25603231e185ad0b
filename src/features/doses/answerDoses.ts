import {v4 as createUuid} from 'uuid';
import type {DoseEvent} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {commitMutations} from '../entities/commitMutations';
import {deriveDoseId, type Dose} from './dose';
import {listSlotDoses, type SlotId} from './slots';

export type Answer = {
  status: DoseEvent['status'];
  /** Defaults to every dose of the slot. */
  doseKeys?: string[];
  /** Defaults to the time of the answer. */
  takenAt?: number;
};

export const createAnswerEvent = (
  dose: Dose,
  {status, takenAt}: Answer,
  {userId, now}: {userId: string; now: number},
): DoseEvent => ({
  id: createUuid(),
  doseId: deriveDoseId(dose.key),
  medicineId: dose.medicine.id,
  doseTimeId: dose.doseTimeId,
  status,
  localDate: dose.localDate,
  timeOfDay: dose.timeOfDay,
  scheduledAt: dose.scheduledAt,
  doseQty: dose.doseQty,
  doseUnit: dose.doseUnit,
  strength: dose.strength,
  form: dose.form,
  takenAt: status === 'taken' ? (takenAt ?? now) : null,
  actedAt: now,
  actedByUserId: userId,
});

/** Answers only unanswered doses, so repeating a call changes nothing. */
export const answerDoses = (slotId: SlotId, answer: Answer): AppThunk =>
  commitMutations(slotId.memberId, context =>
    listSlotDoses(context.data, slotId, context.now)
      .filter(
        dose => !dose.answer && (answer.doseKeys?.includes(dose.key) ?? true),
      )
      .map(dose => ({
        operation: 'create',
        entityType: 'doseEvents',
        row: createAnswerEvent(dose, answer, context),
      })),
  );
