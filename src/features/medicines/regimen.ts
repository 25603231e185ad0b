import {compact} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import type {LocalDate} from '../../shared/time';

/** The fields of a version that say how much is taken and when. A pause or a stop keeps them. */
export type Regimen = Pick<
  ScheduleVersion,
  | 'doseUnit'
  | 'startDate'
  | 'endDate'
  | 'maxDoseCount'
  | 'asNeededDoseQty'
  | 'schedules'
>;

export const isAsNeeded = ({schedules}: Regimen): boolean =>
  schedules.length === 0;

export const isTaper = ({schedules}: Regimen): boolean =>
  schedules.some(
    ({startDate, endDate}) => startDate !== null || endDate !== null,
  );

/** Returns the earlier of `endDate` and the end of the last taper step, or null with neither. */
export const findRegimenEndDate = ({
  endDate,
  schedules,
}: Regimen): LocalDate | null => {
  const stepEndDates = schedules.map(schedule => schedule.endDate);
  const taperEndDate = stepEndDates.includes(null)
    ? null
    : stepEndDates.sort().at(-1);
  return compact([endDate, taperEndDate]).sort()[0] ?? null;
};
