import {sortBy, uniqBy} from 'es-toolkit';
import type {DoseEvent, ScheduleVersion} from '../../shared/api/types';
import {
  buildLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listSchedulesOnDate} from '../medicines/recurrence';
import type {DoseOccurrence} from './dose';
import {listEffectiveAnswers} from './listEffectiveAnswers';

/** A version yields doses from its `effectiveFrom` up to, but excluding, `effectiveUntil`. */
export type VersionPeriod = {
  version: ScheduleVersion;
  effectiveUntil: LocalDateTime;
};

const listPeriodOccurrences = (
  {version, effectiveUntil}: VersionPeriod,
  localDate: LocalDate,
): DoseOccurrence[] =>
  listSchedulesOnDate(version, localDate)
    .filter(({timeOfDay}) => {
      const localDateTime = buildLocalDateTime({localDate, timeOfDay});
      return (
        version.effectiveFrom <= localDateTime && localDateTime < effectiveUntil
      );
    })
    .map(({timeOfDay, doseTimeId, doseQty}) => ({
      localDate,
      timeOfDay,
      doseTimeId,
      doseQty,
      doseUnit: version.doseUnit,
      strength: version.strength,
      form: version.form,
      answer: null,
    }));

const convertToOccurrence = (answer: DoseEvent): DoseOccurrence => ({
  localDate: answer.localDate,
  timeOfDay: answer.timeOfDay,
  doseTimeId: answer.doseTimeId,
  doseQty: answer.doseQty,
  doseUnit: answer.doseUnit,
  strength: answer.strength,
  form: answer.form,
  answer,
});

/**
 * Returns one medicine's doses on one date in time order, at most one per `doseTimeId`. An answer
 * always stands; otherwise the earliest occurrence does, so an edit cannot repeat a dose.
 */
export const listOccurrences = (
  data: MemberData,
  medicineId: string,
  periods: VersionPeriod[],
  localDate: LocalDate,
): DoseOccurrence[] => {
  const dateEvents = data.doseEventsByDate[localDate];
  const answers = dateEvents
    ? listEffectiveAnswers(dateEvents).filter(
        answer => answer.medicineId === medicineId,
      )
    : [];
  const candidates = periods.flatMap(period =>
    listPeriodOccurrences(period, localDate),
  );
  const unanswered = uniqBy(
    sortBy(candidates, ['timeOfDay']),
    candidate => candidate.doseTimeId,
  ).filter(
    ({doseTimeId, timeOfDay}) =>
      !answers.some(
        answer =>
          answer.doseTimeId === doseTimeId || answer.timeOfDay === timeOfDay,
      ),
  );
  return sortBy(
    [...answers.map(convertToOccurrence), ...unanswered],
    ['timeOfDay'],
  );
};
