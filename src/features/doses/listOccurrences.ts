import type {DoseEvent, ScheduleVersion} from '../../shared/api/types';
import {compareText} from '../../shared/text/compareText';
import {
  buildLocalDateTime,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listSchedulesOnDate} from '../medicines/recurrence';
import type {DoseOccurrence} from './dose';
import {groupEffectiveAnswers} from './effectiveAnswers';

export type AnswerData = Pick<MemberData, 'doseEventsByDate'>;

/** A version yields doses from its `effectiveFrom` up to, but excluding, `effectiveUntil`. */
export type VersionPeriod = {
  version: ScheduleVersion;
  effectiveUntil: LocalDateTime;
};

/** Drops the periods that cannot yield a dose in the range. A date sorts before its own times. */
export const filterPeriodsInRange = (
  periods: VersionPeriod[],
  {startDate, endDate}: DateRange,
): VersionPeriod[] => {
  const endTime = buildLocalDateTime({localDate: endDate, timeOfDay: '23:59'});
  return periods.filter(
    ({version, effectiveUntil}) =>
      version.effectiveFrom <= endTime &&
      startDate < effectiveUntil &&
      startDate <= (version.endDate ?? startDate),
  );
};

export const compareByTimeOfDay = (
  first: DoseOccurrence,
  second: DoseOccurrence,
): number => compareText(first.timeOfDay, second.timeOfDay);

const listScheduledOccurrences = (
  periods: VersionPeriod[],
  localDate: LocalDate,
): DoseOccurrence[] => {
  const occurrences: DoseOccurrence[] = [];
  for (const {version, effectiveUntil} of periods) {
    for (const schedule of listSchedulesOnDate(version, localDate)) {
      const {timeOfDay, doseTimeId, doseQty} = schedule;
      const doseTime = buildLocalDateTime({localDate, timeOfDay});
      if (version.effectiveFrom <= doseTime && doseTime < effectiveUntil) {
        occurrences.push({
          localDate,
          timeOfDay,
          doseTimeId,
          doseQty,
          doseUnit: version.doseUnit,
          strength: version.strength,
          form: version.form,
          answer: null,
        });
      }
    }
  }
  return occurrences.sort(compareByTimeOfDay);
};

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
  data: AnswerData,
  medicineId: string,
  periods: VersionPeriod[],
  localDate: LocalDate,
): DoseOccurrence[] => {
  const dateEvents = data.doseEventsByDate[localDate];
  const answers = dateEvents && groupEffectiveAnswers(dateEvents)[medicineId];
  const occurrences = answers?.map(convertToOccurrence) ?? [];
  const candidates = listScheduledOccurrences(periods, localDate);
  for (const candidate of candidates) {
    const {doseTimeId, timeOfDay} = candidate;
    const earliest = candidates.find(other => other.doseTimeId === doseTimeId);
    const isAnswered = answers?.some(
      answer =>
        answer.doseTimeId === doseTimeId || answer.timeOfDay === timeOfDay,
    );
    if (candidate === earliest && !isAnswered) {
      occurrences.push(candidate);
    }
  }
  return occurrences.sort(compareByTimeOfDay);
};
