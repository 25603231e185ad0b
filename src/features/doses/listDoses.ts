import {memoize} from 'es-toolkit';
import type {Medicine} from '../../shared/api/types';
import {
  convertToInstant,
  listDates,
  type DateRange,
  type TimeOfDay,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {sortMedicinesByName} from '../medicines/sortMedicinesByName';
import {
  buildDoseKey,
  getAnsweredDoseKey,
  MISSED_AFTER_MS,
  type Dose,
  type DoseOccurrence,
} from './dose';
import {
  compareByTimeOfDay,
  filterPeriodsInRange,
  listOccurrences,
} from './listOccurrences';
import {listVersionPeriods} from './listVersionPeriods';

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
  const periodsByMedicine = sortMedicinesByName(medicines).map(medicine => ({
    medicine,
    periods: filterPeriodsInRange(
      listVersionPeriods(data, medicine.id, dateRange.endDate),
      dateRange,
    ),
  }));
  return listDates(dateRange).flatMap(localDate => {
    const getInstant = memoize((timeOfDay: TimeOfDay) =>
      convertToInstant(localDate, timeOfDay, data.member.timeZone),
    );
    const doses: Dose[] = [];
    for (const {medicine, periods} of periodsByMedicine) {
      const occurrences = listOccurrences(
        data,
        medicine.id,
        periods,
        localDate,
      );
      for (const occurrence of occurrences) {
        const scheduledAt =
          occurrence.answer?.scheduledAt ?? getInstant(occurrence.timeOfDay);
        doses.push(createDose(medicine, occurrence, scheduledAt, now));
      }
    }
    return doses.sort(compareByTimeOfDay);
  });
};
