import {compact} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import {
  convertToLocalTime,
  splitLocalDateTime,
  type DateTimeFormatter,
} from '../../shared/time';
import {findLastTakenAnswer} from '../doses/asNeededDoses';
import {isActiveMedicine, type MedicineState} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {listConflictOptions} from '../medicineChanges/scheduleConflicts';
import {
  describeCourseEnd,
  describeSchedule,
} from '../medicines/describeSchedule';
import {formatDose, formatMedicineName} from '../medicines/formatDose';

const t = i18n.getFixedT(null, 'summary');

export type MedicineDescription = {
  state: MedicineState;
  name: string;
  /** The status, schedule, end, planned changes and directions, one sentence each. */
  sentences: string[];
  conflictNote: string | null;
  lastDose: string;
};

const formatEffectiveDate = (
  {effectiveFrom}: ScheduleVersion,
  {formatDate}: DateTimeFormatter,
): string =>
  formatDate(splitLocalDateTime(effectiveFrom).localDate, 'shortWithYear');

const describeStatus = (
  {status, version}: MedicineState,
  formatter: DateTimeFormatter,
): string | null => {
  if (status === 'taking') {
    return null;
  }
  const date =
    status === 'notStarted'
      ? formatter.formatDate(version.startDate, 'shortWithYear')
      : formatEffectiveDate(version, formatter);
  return t(`medicine.${status}`, {date});
};

/** Names the strength of a dose that was taken before the strength changed. */
const describeLastDose = (
  data: MemberData,
  {medicine, version}: MedicineState,
  {formatDate, formatTime}: DateTimeFormatter,
): string => {
  const answer = findLastTakenAnswer(data, medicine.id);
  if (!answer) {
    return t('medicine.noDose');
  }
  const {doseQty, doseUnit, strength, takenAt, actedAt} = answer;
  const amount = formatDose(doseQty, doseUnit);
  const {localDate, timeOfDay} = convertToLocalTime(
    takenAt ?? actedAt,
    data.member.timeZone,
  );
  return t('medicine.lastDose', {
    amount:
      strength && strength !== version.strength
        ? t('medicine.amountOfStrength', {amount, strength})
        : amount,
    date: formatDate(localDate, 'shortWithYear'),
    time: formatTime(timeOfDay),
  });
};

/** Uses no relative date, because the text is printed and read on later days. */
export const describeMedicine = (
  data: MemberData,
  state: MedicineState,
  now: number,
  formatter: DateTimeFormatter,
): MedicineDescription => {
  const {id, name, mealRelation, instructions} = state.medicine;
  const describeVersion = (version: ScheduleVersion): string[] => {
    const {localDate: startDate} = splitLocalDateTime(
      version.courseStartedAt ?? `${version.startDate}T00:00`,
    );
    const start = formatter.formatDate(startDate, 'withYear');
    const end = describeCourseEnd(version, formatter);
    return compact([
      ...describeSchedule(version, mealRelation, formatter),
      end && t('medicine.courseEnd', {start, end}),
    ]);
  };
  const pendingVersions = isActiveMedicine(state) ? state.pendingVersions : [];
  return {
    state,
    name: formatMedicineName(name, state.version.strength),
    sentences: compact([
      describeStatus(state, formatter),
      ...describeVersion(state.version),
      ...pendingVersions.flatMap(version => [
        t('medicine.pendingChange', {
          date: formatEffectiveDate(version, formatter),
          name: formatMedicineName(name, version.strength),
        }),
        ...describeVersion(version),
      ]),
      instructions && t('medicine.directions', {instructions}),
    ]),
    conflictNote:
      listConflictOptions(data, id, now).length > 0
        ? t('medicine.conflict')
        : null,
    lastDose: describeLastDose(data, state, formatter),
  };
};
