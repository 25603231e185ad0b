import {v5 as createNameBasedUuid} from 'uuid';
import type {
  DoseEvent,
  DoseUnit,
  Medicine,
  MedicineForm,
} from '../../shared/api/types';
import {HOUR_MS, type LocalDate, type LocalTime} from '../../shared/time';

export const MISSED_AFTER_MS = 3 * HOUR_MS;

const DOSE_ID_NAMESPACE = '6f1d0c52-7b0e-4c53-9a54-3d2f8b6e41a7';

export type DoseStatus = 'pending' | 'taken' | 'skipped' | 'missed';

/** A dose in the member's local time, before a zone and the clock are applied. */
export type DoseOccurrence = LocalTime & {
  /** Null for an as-needed dose. */
  doseTimeId: string | null;
  doseQty: number;
  doseUnit: DoseUnit;
  strength: string | null;
  form: MedicineForm;
  /** The answer that counts, or null for an unanswered dose. */
  answer: DoseEvent | null;
};

export type Dose = DoseOccurrence & {
  /** Identifies the dose as `doseId` does, without the cost of hashing. */
  key: string;
  medicine: Medicine;
  scheduledAt: number;
  status: DoseStatus;
};

export const buildDoseKey = (
  medicineId: string,
  localDate: LocalDate,
  doseTimeId: string | null,
): string => `${medicineId}/${localDate}/${doseTimeId}`;

export const getAnsweredDoseKey = (event: DoseEvent): string =>
  event.doseTimeId === null
    ? event.doseId
    : buildDoseKey(event.medicineId, event.localDate, event.doseTimeId);

/** Every phone derives the same id for a scheduled dose. */
export const deriveDoseId = (doseKey: string): string =>
  createNameBasedUuid(doseKey, DOSE_ID_NAMESPACE);

export const isDoseDue = (dose: Dose, now: number): boolean =>
  dose.status === 'pending' && dose.scheduledAt <= now;

export const isScheduledDose = (dose: DoseOccurrence): boolean =>
  dose.doseTimeId !== null;

export const isUnanswered = (dose: DoseOccurrence): boolean =>
  dose.answer === null;
