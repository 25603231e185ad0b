import {isEqual, omit, pick, sortBy} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import type {Regimen} from '../medicines/regimen';

const PRODUCT_FIELDS = ['strength', 'form', 'doseUnit'] as const;

/** The fields of a `ScheduleVersion` that a person enters. */
export type Dosage = Regimen & Pick<ScheduleVersion, 'strength' | 'form'>;

// doseTimeId is omitted because two phones that add the same time generate different ids.
const getComparedFields = (dosage: Dosage) => ({
  ...pick(dosage, [
    ...PRODUCT_FIELDS,
    'startDate',
    'endDate',
    'maxDoseCount',
    'asNeededDoseQty',
  ]),
  schedules: sortBy(dosage.schedules, [
    schedule => schedule.startDate ?? '',
    'timeOfDay',
    'doseQty',
  ]).map(schedule => omit(schedule, ['doseTimeId'])),
});

/** Compares what is taken and when. Ignores the mode, the author and `effectiveFrom`. */
export const isSameDosage = (first: Dosage, second: Dosage): boolean =>
  isEqual(getComparedFields(first), getComparedFields(second));

/** False when a stock count of `first` says nothing about `second`. */
export const isSameProduct = (first: Dosage, second: Dosage): boolean =>
  isEqual(pick(first, PRODUCT_FIELDS), pick(second, PRODUCT_FIELDS));
