import {memoize} from 'es-toolkit';
import type {Medicine} from '../../shared/api/types';
import {
  buildLocalDateTime,
  convertToInstant,
  listDates,
  splitLocalDateTime,
  type DateRange,
  type LocalDateTime,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {
  buildDoseKey,
  getAnsweredDoseKey,
  MISSED_AFTER_MS,
  type Dose,
  type DoseOccurrence,
} from './dose';
import {listOccurrences} from './listOccurrences';
import {listVersionPeriods} from './listVersionPeriods';

const compareText = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

const compareByLocalTime = (first: Dose, second: Dose): number =>
  compareText(first.localDate, second.localDate) ||
  compareText(first.timeOfDay, second.timeOfDay);

const compareByName = (first: Medicine, second: Medicine): number =>
  first.name.localeCompare(second.name) || compareText(first.id, second.id);

const createDose = (
  medicine: Medicine,
  occurrence: DoseOccurrence,
  scheduledAt: number,
  now: number,
): Dose => {
  const {answer, localDate, doseTimeId} = occurrence;
  const unansweredStatus =
    now < scheduledAt + MISSED_AFTER_MS ? 'pending' : 'missed';
  // Fields are listed because an object spread is slow without a JIT.
  return {
    localDate,
    timeOfDay: occurrence.timeOfDay,
    doseTimeId,
    doseQty: occurrence.doseQty,
    doseUnit: occurrence.doseUnit,
    strength: occurrence.strength,
    form: occurrence.form,
    answer,
    key: answer
      ? getAnsweredDoseKey(answer)
      : buildDoseKey(medicine.id, localDate, doseTimeId),
    medicine,
    scheduledAt,
    status: answer?.status ?? unansweredStatus,
  };
};

/**
 * Expands the schedules of `medicines` over `dateRange` and joins the stored answers, including
 * as-needed ones. Sorted by local time, then by medicine name.
 */
export const listDoses = (
  data: MemberData,
  dateRange: DateRange,
  now: number,
  medicines: Medicine[] = Object.values(data.medicines),
): Dose[] => {
  const localDates = listDates(dateRange);
  const getInstant = memoize((localDateTime: LocalDateTime) => {
    const {localDate, timeOfDay} = splitLocalDateTime(localDateTime);
    return convertToInstant(localDate, timeOfDay, data.member.timeZone);
  });
  return [...medicines]
    .sort(compareByName)
    .flatMap(medicine => {
      const periods = listVersionPeriods(data, medicine.id, dateRange.endDate);
      return localDates
        .flatMap(localDate =>
          listOccurrences(data, medicine.id, periods, localDate),
        )
        .map(occurrence => {
          const scheduledAt =
            occurrence.answer?.scheduledAt ??
            getInstant(buildLocalDateTime(occurrence));
          return createDose(medicine, occurrence, scheduledAt, now);
        });
    })
    .sort(compareByLocalTime);
};
