import type {Medicine} from '../../shared/api/types';
import {
  addDays,
  buildLocalDateTime,
  convertToLocalTime,
  type LocalDateTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {isDoseDue} from './dose';
import {listDoses} from './listDoses';

/** Returns the `effectiveFrom` of a change made now, which also covers due, unanswered doses. */
export const getImmediateEffectiveFrom = (
  data: MemberData,
  medicine: Medicine,
  now: number,
): LocalDateTime => {
  const localTime = convertToLocalTime(now, data.member.timeZone);
  const dateRange = {
    startDate: addDays(localTime.localDate, -1),
    endDate: localTime.localDate,
  };
  const localNow = buildLocalDateTime(localTime);
  // In a repeated hour, a due dose can have a later local time than `localNow`.
  const firstDueTime = listDoses(data, dateRange, now, [medicine])
    .filter(dose => isDoseDue(dose, now))
    .map(buildLocalDateTime)
    .find(doseTime => doseTime < localNow);
  return firstDueTime ?? localNow;
};
