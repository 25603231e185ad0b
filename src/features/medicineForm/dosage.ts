import {isEqual, omit, pick} from 'es-toolkit';
import type {ScheduleVersion} from '../../shared/api/types';
import type {Regimen} from '../medicines/regimen';

const PRODUCT_FIELDS = ['strength', 'form', 'doseUnit'] as const;

/** The fields of a `ScheduleVersion` that a person enters. */
export type Dosage = Regimen & Pick<ScheduleVersion, 'strength' | 'form'>;

const omitDoseTimeIds = (dosage: Dosage) => ({
  ...dosage,
  schedules: dosage.schedules.map(schedule => omit(schedule, ['doseTimeId'])),
});

export const isSameDosage = (first: Dosage, second: Dosage): boolean =>
  isEqual(omitDoseTimeIds(first), omitDoseTimeIds(second));

/** False when a stock count of `first` says nothing about `second`. */
export const isSameProduct = (first: Dosage, second: Dosage): boolean =>
  isEqual(pick(first, PRODUCT_FIELDS), pick(second, PRODUCT_FIELDS));
