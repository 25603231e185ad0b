import {minBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import type {Medicine} from '../../shared/api/types';
import {
  convertToLocalTime,
  countDaysBetween,
  type LocalDate,
} from '../../shared/time';
import {getMedicineState, type MedicineState} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import {findFirstDoseAfterResuming} from '../medicineChanges/changeMedicineMode';
import {formatQuantityInput} from '../medicines/quantity';
import {isAsNeeded} from '../medicines/regimen';
import {convertToDosageValues} from './convertToDosageValues';
import type {Dosage} from '../medicineChanges/dosage';
import {
  createEmptyFormValues,
  type DosageValues,
  type MedicineFormValues,
} from './formValues';

export const MEDICINE_COLORS: Medicine['color'][] = [
  'sky',
  'rose',
  'mint',
  'amber',
  'violet',
  'peach',
];

/**
 * What the form was opened on. Only the differences from `initialValues` are saved, so a change
 * that arrives from another phone in the meantime is not reverted.
 */
export type FormOrigin = {
  /** `restart` begins a course that has no dose left again. */
  kind: 'add' | 'edit' | 'restart';
  medicineId: string;
  wasStockTracked: boolean;
  initialValues: MedicineFormValues;
};

const findLeastUsedColor = (data: MemberData): Medicine['color'] =>
  minBy(
    MEDICINE_COLORS,
    color =>
      Object.values(data.medicines).filter(medicine => medicine.color === color)
        .length,
  ) ?? 'sky';

export const createAddOrigin = (data: MemberData, now: number): FormOrigin => ({
  kind: 'add',
  medicineId: createUuid(),
  wasStockTracked: false,
  initialValues: {
    ...createEmptyFormValues(
      convertToLocalTime(now, data.member.timeZone).localDate,
    ),
    color: findLeastUsedColor(data),
  },
});

/** A course that had an end date keeps its length. */
const createRestartValues = (
  dosage: Dosage,
  today: LocalDate,
): DosageValues => {
  const values = {...convertToDosageValues(dosage), startDate: today};
  return values.endMode === 'date' && dosage.endDate
    ? {
        ...values,
        endMode: 'dayCount',
        courseDayCount: String(
          countDaysBetween(dosage.startDate, dosage.endDate) + 1,
        ),
      }
    : values;
};

/** A stopped medicine with doses left keeps its dates, so that no interval or taper begins again. */
const isCourseOver = (
  data: MemberData,
  state: MedicineState,
  now: number,
): boolean =>
  state.status === 'finished' ||
  (state.status === 'stopped' &&
    !isAsNeeded(state.version) &&
    findFirstDoseAfterResuming(data, state, now) === null);

/** Returns null when the member has no such medicine. */
export const createEditOrigin = (
  data: MemberData,
  medicineId: string,
  now: number,
): FormOrigin | null => {
  const medicine = data.medicines[medicineId];
  const state = medicine && getMedicineState(data, medicine, now);
  if (!state) {
    return null;
  }
  const today = convertToLocalTime(now, data.member.timeZone).localDate;
  const isRestart = isCourseOver(data, state, now);
  const dosageValues = isRestart
    ? createRestartValues(state.version, today)
    : convertToDosageValues(state.version);
  return {
    kind: isRestart ? 'restart' : 'edit',
    medicineId,
    wasStockTracked: medicine.isStockTracked,
    initialValues: {
      ...createEmptyFormValues(today),
      ...dosageValues,
      endDate: dosageValues.endMode === 'date' ? dosageValues.endDate : today,
      name: medicine.name,
      mealRelation: medicine.mealRelation,
      instructions: medicine.instructions ?? '',
      color: medicine.color,
      recordId: medicine.recordId,
      refillThreshold: formatQuantityInput(medicine.refillThreshold),
      baseVersionId: state.version.id,
    },
  };
};
