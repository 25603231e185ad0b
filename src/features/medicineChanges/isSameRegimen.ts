import {isEqual, omit, pick, sortBy} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';

// doseTimeId is omitted because two phones that add the same time generate different ids.
const getComparedFields = (version: ScheduleVersion) => ({
  ...pick(version, [
    'strength',
    'form',
    'doseUnit',
    'startDate',
    'endDate',
    'maxDoseCount',
    'asNeededDoseQty',
  ]),
  schedules: sortBy(version.schedules, [
    schedule => schedule.startDate ?? '',
    'timeOfDay',
    'doseQty',
  ]).map(schedule => omit(schedule, ['doseTimeId'])),
});

/** Compares what is taken and when. Ignores the mode, the author and `effectiveFrom`. */
export const isSameRegimen = (
  first: ScheduleVersion,
  second: ScheduleVersion,
): boolean => isEqual(getComparedFields(first), getComparedFields(second));
