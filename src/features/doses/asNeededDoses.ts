import {maxBy, sortBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import type {
  DoseEvent,
  Medicine,
  ScheduleVersion,
} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {buildLocalDateTime, convertToLocalTime} from '../../shared/time';
import {commitMutations} from '../entities/commitMutations';
import type {MemberData} from '../entities/memberData';
import {
  findVersionInForce,
  listScheduleVersions,
} from '../medicines/scheduleVersions';
import {
  getAnswerTime,
  isTakenAnswer,
  listAnswerBatches,
} from './effectiveAnswers';

export type AsNeededMedicine = {medicine: Medicine; version: ScheduleVersion};

type AsNeededDose = {
  memberId: string;
  medicineId: string;
  doseQty: number;
  /** Defaults to the time of the call. */
  takenAt?: number;
};

/** Returns the version in force if the medicine is taken as needed at `now`. */
export const findAsNeededVersion = (
  data: MemberData,
  medicineId: string,
  now: number,
): ScheduleVersion | undefined => {
  const localTime = convertToLocalTime(now, data.member.timeZone);
  const version = findVersionInForce(
    listScheduleVersions(data, medicineId),
    buildLocalDateTime(localTime),
  );
  const isInUse =
    version?.mode === 'as_needed' &&
    version.startDate <= localTime.localDate &&
    (version.endDate === null || localTime.localDate <= version.endDate);
  return isInUse ? version : undefined;
};

export const listAsNeededMedicines = (
  data: MemberData,
  now: number,
): AsNeededMedicine[] =>
  sortBy(Object.values(data.medicines), ['name']).flatMap(medicine => {
    const version = findAsNeededVersion(data, medicine.id, now);
    return version ? [{medicine, version}] : [];
  });

export const findLastTakenAnswer = (
  {doseEventsByDate}: MemberData,
  medicineId: string,
): DoseEvent | undefined => {
  const latestBatch = listAnswerBatches(doseEventsByDate)
    .filter(batch => batch[medicineId]?.some(isTakenAnswer))
    .at(-1);
  const answers = latestBatch?.[medicineId] ?? [];
  return maxBy(answers.filter(isTakenAnswer), getAnswerTime);
};

/** Each call records another dose. */
export const recordAsNeededDose = ({
  memberId,
  medicineId,
  doseQty,
  takenAt,
}: AsNeededDose): AppThunk =>
  commitMutations(memberId, ({data, userId, now}) => {
    const version = findAsNeededVersion(data, medicineId, now);
    if (!version) {
      throw new Error(
        `medicineId=${medicineId} has no as_needed version in force`,
      );
    }
    const instant = takenAt ?? now;
    const row: DoseEvent = {
      id: createUuid(),
      doseId: createUuid(),
      medicineId,
      doseTimeId: null,
      status: 'taken',
      ...convertToLocalTime(instant, data.member.timeZone),
      scheduledAt: instant,
      doseQty,
      doseUnit: version.doseUnit,
      strength: version.strength,
      form: version.form,
      takenAt: instant,
      actedAt: now,
      actedByUserId: userId,
    };
    return [{operation: 'create', entityType: 'doseEvents', row}];
  });
