import {countBy} from 'es-toolkit';
import {isScheduledDose, type Dose} from './dose';

export type Adherence = {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** A whole number, or null when no dose counts. */
  percent: number | null;
};

/** Pending and as-needed doses do not count. */
export const calculateAdherence = (doses: Dose[]): Adherence => {
  const {
    taken: takenCount = 0,
    skipped: skippedCount = 0,
    missed: missedCount = 0,
  } = countBy(doses.filter(isScheduledDose), dose => dose.status);
  const totalCount = takenCount + skippedCount + missedCount;
  const percent =
    totalCount === 0 ? null : Math.round((100 * takenCount) / totalCount);
  return {takenCount, skippedCount, missedCount, percent};
};

export const formatAdherence = ({percent}: Adherence): string =>
  percent === null ? '—' : `${percent}%`;
