import {compact} from 'es-toolkit';
import {i18n} from '../../shared/i18n';
import {
  formatDoseDirections,
  formatMedicineName,
} from '../medicines/formatDose';
import type {Adherence} from './calculateAdherence';
import {isScheduledDose, type Dose} from './dose';

/** "Metformin 500 mg", with the strength that applied to this dose. */
export const formatDoseName = ({medicine, strength}: Dose): string =>
  formatMedicineName(medicine.name, strength);

/** "1 tablet, after food". */
export const formatDoseDetail = (dose: Dose): string => {
  const directions = formatDoseDirections(
    dose.doseQty,
    dose.doseUnit,
    dose.medicine,
  );
  return isScheduledDose(dose)
    ? directions
    : i18n.t('doses:asNeeded.detail', {directions});
};

/** "6 taken, 1 missed". */
export const describeStatusCounts = ({
  takenCount,
  skippedCount,
  missedCount,
}: Adherence): string =>
  compact([
    takenCount > 0 && i18n.t('doses:counts.taken', {count: takenCount}),
    skippedCount > 0 && i18n.t('doses:counts.skipped', {count: skippedCount}),
    missedCount > 0 && i18n.t('doses:counts.missed', {count: missedCount}),
  ]).join(', ');
