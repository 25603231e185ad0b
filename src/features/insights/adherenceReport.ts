import {groupBy} from 'es-toolkit';
import type {Medicine} from '../../shared/api/types';
import {
  convertToLocalTime,
  listDates,
  splitLocalDateTime,
  type DateRange,
  type LocalDate,
} from '../../shared/time';
import {calculateAdherence, type Adherence} from '../doses/calculateAdherence';
import {isScheduledDose, type Dose} from '../doses/dose';
import {listDoses} from '../doses/listDoses';
import type {MemberData} from '../entities/memberData';
import {listScheduleVersions} from '../medicines/scheduleVersions';

export type DailyAdherence = {localDate: LocalDate; adherence: Adherence};

/** Returns the doses that adherence counts, from `startDate` up to `now`. */
export const listCountedDoses = (
  data: MemberData,
  startDate: LocalDate,
  now: number,
  medicines: Medicine[] = Object.values(data.medicines),
): Dose[] => {
  const endDate = convertToLocalTime(now, data.member.timeZone).localDate;
  // A record can be decades older than its medicines, which have no dose before their first version.
  const [firstVersionDate = endDate] = medicines
    .flatMap(medicine => listScheduleVersions(data, medicine.id))
    .map(version => splitLocalDateTime(version.effectiveFrom).localDate)
    .sort();
  const dateRange = {
    startDate: startDate > firstVersionDate ? startDate : firstVersionDate,
    endDate,
  };
  return listDoses(data, dateRange, now, medicines).filter(
    dose => isScheduledDose(dose) && dose.status !== 'pending',
  );
};

export const listDailyAdherence = (
  doses: Dose[],
  dateRange: DateRange,
): DailyAdherence[] => {
  const dosesByDate = groupBy(doses, dose => dose.localDate);
  return listDates(dateRange).map(localDate => ({
    localDate,
    adherence: calculateAdherence(dosesByDate[localDate] ?? []),
  }));
};

export const calculateMedicineAdherence = (
  doses: Dose[],
  medicineId: string,
): Adherence =>
  calculateAdherence(doses.filter(dose => dose.medicine.id === medicineId));
