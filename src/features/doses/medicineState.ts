import {compact} from 'es-toolkit';
import type {Medicine, ScheduleVersion} from '../../shared/api/types';
import {
  addDays,
  buildLocalDateTime,
  convertToLocalTime,
  splitLocalDateTime,
  type LocalDate,
} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {findRegimenEndDate} from '../medicines/regimen';
import {
  findVersionTimeline,
  listScheduleVersions,
  type VersionTimeline,
} from '../medicines/scheduleVersions';
import {sortMedicinesByName} from '../medicines/sortMedicinesByName';
import {listVersionPeriods} from './listVersionPeriods';
import {iterateOccurrences, SEARCH_DAY_COUNT} from './upcomingOccurrences';

type MedicineStatus =
  'taking' | 'notStarted' | 'paused' | 'stopped' | 'finished';

export type MedicineState = VersionTimeline & {
  medicine: Medicine;
  status: MedicineStatus;
};

export const isPastMedicine = ({status}: MedicineState): boolean =>
  status === 'stopped' || status === 'finished';

export const isActiveMedicine = ({status}: MedicineState): boolean =>
  status === 'taking' || status === 'notStarted';

/** Returns a date after which the medicine has no dose, or null with none in the search range. */
export const findCourseEndDate = (
  data: MemberData,
  {version, pendingVersions}: VersionTimeline,
  today: LocalDate,
): LocalDate | null => {
  const lastVersion = pendingVersions.at(-1) ?? version;
  const searchEndDate = addDays(today, SEARCH_DAY_COUNT);
  const period = listVersionPeriods(
    data,
    lastVersion.medicineId,
    searchEndDate,
  ).find(candidate => candidate.version.id === lastVersion.id);
  const endDates = compact([
    findRegimenEndDate(lastVersion),
    period && splitLocalDateTime(period.effectiveUntil).localDate,
  ]);
  return endDates.sort().find(endDate => endDate <= searchEndDate) ?? null;
};

/** A course counts as finished from the day after its end date or its last counted dose. */
const isCourseFinished = (
  data: MemberData,
  version: ScheduleVersion,
  today: LocalDate,
): boolean => {
  if (version.maxDoseCount === null) {
    const endDate = findRegimenEndDate(version);
    return endDate !== null && endDate < today;
  }
  const endDate = findCourseEndDate(
    data,
    {version, pendingVersions: []},
    today,
  );
  if (endDate === null) {
    return false;
  }
  const startOfToday = {localDate: today, timeOfDay: '00:00'};
  return (
    endDate < today ||
    iterateOccurrences(data, version.medicineId, startOfToday, endDate).next()
      .done === true
  );
};

const getStatus = (
  data: MemberData,
  {version, pendingVersions}: VersionTimeline,
  today: LocalDate,
): MedicineStatus => {
  if (version.mode === 'paused' || version.mode === 'stopped') {
    return version.mode;
  }
  if (pendingVersions.length === 0 && isCourseFinished(data, version, today)) {
    return 'finished';
  }
  return version.startDate > today ? 'notStarted' : 'taking';
};

/** Returns null for a medicine without a version, which happens during a pull. */
export const getMedicineState = (
  data: MemberData,
  medicine: Medicine,
  now: number,
): MedicineState | null => {
  const localTime = convertToLocalTime(now, data.member.timeZone);
  const timeline = findVersionTimeline(
    listScheduleVersions(data, medicine.id),
    buildLocalDateTime(localTime),
  );
  return (
    timeline && {
      ...timeline,
      medicine,
      status: getStatus(data, timeline, localTime.localDate),
    }
  );
};

/** Sorted by name. */
export const listMedicineStates = (
  data: MemberData,
  now: number,
): MedicineState[] =>
  compact(
    sortMedicinesByName(Object.values(data.medicines)).map(medicine =>
      getMedicineState(data, medicine, now),
    ),
  );
