import {isEqual} from 'es-toolkit';
import type {Schedule, ScheduleVersion} from '../../shared/api/types';
import {
  addDays,
  convertToLocalTime,
  type LocalDate,
  type LocalTime,
} from '../../shared/time';
import {getMedicineState, type MedicineState} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {isTaper} from '../medicines/regimen';
import {convertToDosage} from './convertToDosage';
import {convertToDosageValues} from './convertToDosageValues';
import {
  isSameDosage,
  isSameProduct,
  type Dosage,
} from '../medicineChanges/dosage';
import type {FormOrigin} from './formOrigin';
import type {MedicineFormValues} from './formValues';

/** What the review asks about the day on which an edit begins. */
type DateQuestion = 'effectiveDate' | 'nextDoseDate';

export type DraftContext = {data: MemberData; now: number};

/** Valid form values, compared with the medicine as it is stored at `now`. */
export type Draft = DraftContext & {
  origin: FormOrigin;
  values: MedicineFormValues;
  localNow: LocalTime;
  /** Null for a new medicine. */
  state: MedicineState | null;
  /** The version in force, if it took effect while the form was open and differs from `dosage`. */
  concurrentVersion: ScheduleVersion | null;
  dosage: Dosage;
  /** Always true for a new or restarted medicine. */
  hasDosageChange: boolean;
  hasProductChange: boolean;
  /** The mode that an edit has to keep, since only Resume ends a pause. */
  inactiveMode: 'paused' | 'stopped' | null;
  dateQuestion: DateQuestion | null;
  /** The answer to `dateQuestion`, or today without one. */
  changeDate: LocalDate;
};

/** Returns the recurrence if it counts days from the start date. */
const findCountedRecurrence = (
  dosage: Dosage,
): Schedule['recurrence'] | undefined =>
  dosage.schedules
    .map(schedule => schedule.recurrence)
    .find(({pattern}) => pattern === 'every_n_days' || pattern === 'cyclic');

const hasNewInterval = (previous: Dosage, entered: Dosage): boolean => {
  const recurrence = findCountedRecurrence(entered);
  return (
    recurrence !== undefined &&
    !isEqual(recurrence, findCountedRecurrence(previous))
  );
};

/** A new interval or taper must not be counted from the day on which the old dosage began. */
const needsNewStartDate = (
  previous: Dosage,
  entered: Dosage,
  today: LocalDate,
): boolean =>
  entered.startDate === previous.startDate &&
  entered.startDate <= today &&
  (hasNewInterval(previous, entered) ||
    (isTaper(entered) && !isTaper(previous)));

const getChosenDate = (
  {changeDateChoice, changeDate}: MedicineFormValues,
  today: LocalDate,
): LocalDate => {
  if (changeDateChoice === 'date' && changeDate && changeDate > today) {
    return changeDate;
  }
  return changeDateChoice === 'tomorrow' ? addDays(today, 1) : today;
};

export const createDraft = (
  origin: FormOrigin,
  values: MedicineFormValues,
  {data, now}: DraftContext,
): Draft => {
  const localNow = convertToLocalTime(now, data.member.timeZone);
  const today = localNow.localDate;
  const medicine = data.medicines[origin.medicineId];
  const state = medicine ? getMedicineState(data, medicine, now) : null;
  const baseVersion = values.baseVersionId
    ? data.scheduleVersions[values.baseVersionId]
    : undefined;
  const previous = convertToDosage(
    baseVersion ? convertToDosageValues(baseVersion) : origin.initialValues,
  );
  const entered = convertToDosage(values);

  const isEdit = origin.kind === 'edit';
  const isDosageEdit = isEdit && !isSameDosage(previous, entered);
  const inactiveMode =
    isEdit && (state?.status === 'paused' || state?.status === 'stopped')
      ? state.status
      : null;
  const movesStartDate =
    isDosageEdit && needsNewStartDate(previous, entered, today);

  let dateQuestion: DateQuestion | null = null;
  if (movesStartDate && (inactiveMode || hasNewInterval(previous, entered))) {
    dateQuestion = 'nextDoseDate';
  } else if (isDosageEdit && !inactiveMode) {
    dateQuestion = 'effectiveDate';
  }
  const changeDate = dateQuestion ? getChosenDate(values, today) : today;
  const dosage = movesStartDate
    ? convertToDosage({...values, startDate: changeDate})
    : entered;

  return {
    data,
    now,
    origin,
    values,
    localNow,
    state,
    concurrentVersion:
      state &&
      baseVersion &&
      [baseVersion, dosage].every(known => !isSameDosage(known, state.version))
        ? state.version
        : null,
    dosage,
    hasDosageChange: !isEdit || isDosageEdit,
    hasProductChange: !isSameProduct(previous, entered),
    inactiveMode,
    dateQuestion,
    changeDate,
  };
};
