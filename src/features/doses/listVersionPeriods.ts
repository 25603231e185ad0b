import {weakMapMemoize} from '@reduxjs/toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import {
  addDays,
  buildLocalDate,
  buildLocalDateTime,
  listDates,
  splitLocalDate,
  splitLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listScheduleVersions} from '../medicines/scheduleVersions';
import {isScheduledDose, type DoseOccurrence} from './dose';
import {
  listOccurrences,
  type AnswerData,
  type VersionPeriod,
} from './listOccurrences';

const UNBOUNDED: LocalDateTime = '9999-12-31T23:59';

const getEarlier = (first: string, second: string): string =>
  first < second ? first : second;

/** Upcoming is the only way to a later dose, so none is answered further ahead. */
const MAX_EARLY_ANSWER_DAYS = 7;

/** Returns the doses from the version's first date on that were answered before it was saved. */
const listEarlyAnsweredDoses = (
  data: AnswerData,
  version: ScheduleVersion,
): DoseOccurrence[] => {
  const {medicineId, effectiveFrom, createdAt} = version;
  const startDate = splitLocalDateTime(effectiveFrom).localDate;
  return listDates({
    startDate,
    endDate: addDays(startDate, MAX_EARLY_ANSWER_DAYS),
  })
    .flatMap(localDate => listOccurrences(data, medicineId, [], localDate))
    .filter(({answer}) => answer !== null && answer.actedAt <= createdAt);
};

/** Returns the time of the first dose beyond `maxDoseCount`, searching up to `endDate`. */
const findCourseEnd = (
  data: AnswerData,
  earlierPeriods: VersionPeriod[],
  period: VersionPeriod,
  endDate: LocalDate,
): LocalDateTime => {
  const {medicineId, maxDoseCount, courseStartedAt} = period.version;
  if (maxDoseCount === null || courseStartedAt === null) {
    return UNBOUNDED;
  }
  const periods = [...earlierPeriods, period];
  const lastDate = [
    endDate,
    period.version.endDate ?? endDate,
    splitLocalDateTime(period.effectiveUntil).localDate,
  ].reduce(getEarlier);
  const isInCourse = (occurrence: DoseOccurrence) =>
    isScheduledDose(occurrence) &&
    buildLocalDateTime(occurrence) >= courseStartedAt;
  // An early answer counts even when this version ends the course before that dose's time.
  const earlyAnswers = listEarlyAnsweredDoses(data, period.version)
    .filter(isInCourse)
    .map(({answer}) => answer);
  const remainingCount = Math.max(0, maxDoseCount - earlyAnswers.length);
  const doseTimes: LocalDateTime[] = [];
  let {localDate} = splitLocalDateTime(courseStartedAt);
  while (localDate <= lastDate && doseTimes.length <= remainingCount) {
    doseTimes.push(
      ...listOccurrences(data, medicineId, periods, localDate)
        .filter(isInCourse)
        .filter(({answer}) => !earlyAnswers.includes(answer))
        .map(buildLocalDateTime),
    );
    localDate = addDays(localDate, 1);
  }
  return doseTimes[remainingCount] ?? UNBOUNDED;
};

const listPeriodsInForce = weakMapMemoize(
  (versions: ScheduleVersion[]): VersionPeriod[] =>
    versions
      .map((version, index) => ({
        version,
        effectiveUntil: versions
          .slice(index + 1)
          .map(laterVersion => laterVersion.effectiveFrom)
          .reduce(getEarlier, UNBOUNDED),
      }))
      .filter(({version}) => version.mode === 'scheduled'),
);

// Searches whole years, so that the callers' different end dates share one result.
const applyCourseEnds = weakMapMemoize(
  (
    periodsInForce: VersionPeriod[],
    doseEventsByDate: MemberData['doseEventsByDate'],
    endYear: number,
  ): VersionPeriod[] => {
    const endDate = buildLocalDate({year: endYear, month: 12, day: 31});
    const periods: VersionPeriod[] = [];
    for (const period of periodsInForce) {
      const courseEnd = findCourseEnd(
        {doseEventsByDate},
        periods,
        period,
        endDate,
      );
      const effectiveUntil = getEarlier(period.effectiveUntil, courseEnd);
      periods.push({version: period.version, effectiveUntil});
    }
    return periods;
  },
);

/** Returns when each scheduled version of a medicine yields doses. Exact up to `endDate`. */
export const listVersionPeriods = (
  data: MemberData,
  medicineId: string,
  endDate: LocalDate,
): VersionPeriod[] => {
  const periods = listPeriodsInForce(listScheduleVersions(data, medicineId));
  return periods.some(({version}) => version.maxDoseCount !== null)
    ? applyCourseEnds(
        periods,
        data.doseEventsByDate,
        splitLocalDate(endDate).year,
      )
    : periods;
};
