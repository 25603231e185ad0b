import type {DoseEvent} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {DAY_MS} from '../../shared/time';
import {commitMutations} from '../entities/commitMutations';
import type {Dose} from './dose';

const UNDO_PERIOD_MS = DAY_MS;

export const canUndoAnswer = (answer: DoseEvent, now: number): boolean =>
  now < answer.actedAt + UNDO_PERIOD_MS;

export const listUndoableAnswers = (doses: Dose[], now: number): DoseEvent[] =>
  doses.flatMap(({answer}) =>
    answer && canUndoAnswer(answer, now) ? [answer] : [],
  );

/** Deletes every stored answer to the same doses, since two phones can answer one dose. */
export const undoAnswers = (memberId: string, answers: DoseEvent[]): AppThunk =>
  commitMutations(memberId, ({data, now}) =>
    answers
      .filter(answer => canUndoAnswer(answer, now))
      .flatMap(({localDate, doseId}) =>
        (data.doseEventsByDate[localDate] ?? []).filter(
          event => event.doseId === doseId,
        ),
      )
      .map(({id}) => ({operation: 'delete', entityType: 'doseEvents', id})),
  );
