import {
  addDays,
  buildLocalDateTime,
  splitLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {listScheduleVersions} from '../medicines/scheduleVersions';
import {listOccurrences, type VersionPeriod} from './listOccurrences';

const UNBOUNDED: LocalDateTime = '9999-12-31T23:59';

const getEarlier = (first: string, second: string): string =>
  first < second ? first : second;

/** Returns the time of the first dose beyond `maxDoseCount`, searching up to `endDate`. */
const findCourseEnd = (
  data: MemberData,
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
  const doseTimes: LocalDateTime[] = [];
  let {localDate} = splitLocalDateTime(courseStartedAt);
  while (localDate <= lastDate && doseTimes.length <= maxDoseCount) {
    doseTimes.push(
      ...listOccurrences(data, medicineId, periods, localDate)
        .filter(occurrence => occurrence.doseTimeId !== null)
        .map(buildLocalDateTime)
        .filter(doseTime => doseTime >= courseStartedAt),
    );
    localDate = addDays(localDate, 1);
  }
  return doseTimes[maxDoseCount] ?? UNBOUNDED;
};

/** Returns when each scheduled version of a medicine yields doses. Exact up to `endDate`. */
export const listVersionPeriods = (
  data: MemberData,
  medicineId: string,
  endDate: LocalDate,
): VersionPeriod[] => {
  const versions = listScheduleVersions(data, medicineId);
  const periods: VersionPeriod[] = [];
  versions.forEach((version, index) => {
    if (version.mode !== 'scheduled') {
      return;
    }
    const replacedAt = versions
      .slice(index + 1)
      .map(laterVersion => laterVersion.effectiveFrom)
      .reduce(getEarlier, UNBOUNDED);
    const courseEnd = findCourseEnd(
      data,
      periods,
      {version, effectiveUntil: replacedAt},
      endDate,
    );
    periods.push({version, effectiveUntil: getEarlier(replacedAt, courseEnd)});
  });
  return periods;
};
