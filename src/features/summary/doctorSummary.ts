import {compact} from 'es-toolkit';
import type {MedicalRecord, Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {
  addDays,
  convertToLocalTime,
  getTimeZoneCity,
  splitLocalDateTime,
  type DateTimeFormatter,
  type LocalDate,
} from '../../shared/time';
import {calculateAdherence, type Adherence} from '../doses/calculateAdherence';
import {getRecentDateRange} from '../doses/history';
import {
  findCourseEndDate,
  isActiveMedicine,
  isPastMedicine,
  listMedicineStates,
  type MedicineState,
} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {listCountedDoses} from '../insights/adherenceReport';
import {listReadingSeries, type ReadingSeries} from '../insights/readingSeries';
import {listRecords} from '../records/recordQueries';
import {describeMedicine, type MedicineDescription} from './describeMedicine';

const t = i18n.getFixedT(null, 'summary');

const RECENTLY_ENDED_DAY_COUNT = 90;
const PROFILE_FIELDS = [
  'birthYear',
  'allergies',
  'conditions',
  'emergencyContact',
] as const;

export type ProfileField = {
  name: (typeof PROFILE_FIELDS)[number];
  label: string;
  value: string;
};

export type MedicineGroup = {
  title: string;
  isCurrent: boolean;
  medicines: MedicineDescription[];
};

/** What both the screen and the shared document show. */
export type DoctorSummary = {
  timestamp: string;
  timeZoneNote: string;
  /** Why the summary may be older than `timestamp`. */
  syncNotes: string[];
  profile: ProfileField[];
  /** Current medicines, even when there are none, then any paused and recently ended ones. */
  medicineGroups: MedicineGroup[];
  adherence: Adherence;
  adherenceStartDate: LocalDate;
  readingSeries: ReadingSeries[];
  /** The latest prescription and the latest discharge summary. */
  latestRecords: MedicalRecord[];
};

/** An empty field reads "Not entered", since "None" would be a medical statement. */
const describeProfile = (member: Member): ProfileField[] =>
  PROFILE_FIELDS.map(field => ({
    name: field,
    label: t(`profile.${field}`),
    value: String(member[field] ?? '').trim() || t('notEntered'),
  }));

const hasEndedRecently = (
  data: MemberData,
  state: MedicineState,
  today: LocalDate,
): boolean => {
  const endDate =
    state.status === 'stopped'
      ? splitLocalDateTime(state.version.effectiveFrom).localDate
      : findCourseEndDate(data, state, today);
  return (endDate ?? today) >= addDays(today, -RECENTLY_ENDED_DAY_COUNT);
};

const listMedicineGroups = (
  data: MemberData,
  now: number,
  formatter: DateTimeFormatter,
): MedicineGroup[] => {
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const states = listMedicineStates(data, now);
  const describeMedicines = (predicate: (state: MedicineState) => boolean) =>
    states
      .filter(predicate)
      .map(state => describeMedicine(data, state, now, formatter));
  return [
    {
      title: t('groups.current'),
      isCurrent: true,
      medicines: describeMedicines(isActiveMedicine),
    },
    {
      title: t('groups.paused'),
      isCurrent: false,
      medicines: describeMedicines(state => state.status === 'paused'),
    },
    {
      title: t('groups.ended', {dayCount: RECENTLY_ENDED_DAY_COUNT}),
      isCurrent: false,
      medicines: describeMedicines(
        state => isPastMedicine(state) && hasEndedRecently(data, state, today),
      ),
    },
  ].filter(group => group.isCurrent || group.medicines.length > 0);
};

export const getDoctorSummary = (
  data: MemberData,
  now: number,
  formatter: DateTimeFormatter,
): DoctorSummary => {
  const {timeZone, link, version} = data.member;
  const formatInstant = (instant: number) => {
    const {localDate, timeOfDay} = convertToLocalTime(instant, timeZone);
    return {
      date: formatter.formatDate(localDate, 'withYear'),
      time: formatter.formatTime(timeOfDay),
    };
  };
  const {startDate} = getRecentDateRange(
    convertToLocalTime(now, timeZone).localDate,
  );
  const records = listRecords(data);
  return {
    timestamp: t('asOf', formatInstant(now)),
    syncNotes: compact([
      data.syncedVersion < version && t('incomplete'),
      link?.peerSyncedAt && t('peerUpdate', formatInstant(link.peerSyncedAt)),
    ]),
    timeZoneNote: t('timeZone', {city: getTimeZoneCity(timeZone)}),
    profile: describeProfile(data.member),
    medicineGroups: listMedicineGroups(data, now, formatter),
    adherence: calculateAdherence(listCountedDoses(data, startDate, now)),
    adherenceStartDate: startDate,
    readingSeries: listReadingSeries(data),
    latestRecords: compact([
      records.find(record => record.type === 'prescription'),
      records.find(record => record.type === 'discharge'),
    ]),
  };
};
