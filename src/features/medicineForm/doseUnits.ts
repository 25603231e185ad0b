import {upperFirst} from 'es-toolkit';
import type {DoseUnit, MedicineForm} from '../../shared/api/types';
import {formatDoseUnit} from '../medicines/formatDose';

export const MEDICINE_FORMS: MedicineForm[] = [
  'tablet',
  'capsule',
  'syrup',
  'drops',
  'injection',
  'inhaler',
  'other',
];

/** The first unit of a form is its default. */
export const DOSE_UNITS_BY_FORM: Record<
  MedicineForm,
  [DoseUnit, ...DoseUnit[]]
> = {
  tablet: ['tablet'],
  capsule: ['capsule'],
  syrup: ['ml'],
  drops: ['drop', 'ml'],
  injection: ['injection', 'unit', 'ml', 'mg'],
  inhaler: ['puff', 'capsule', 'dose'],
  other: [
    'dose',
    'patch',
    'spray',
    'sachet',
    'application',
    'suppository',
    'ml',
    'mg',
  ],
};

/** "Tablets" or "mL". A symbol keeps its case, which is part of its meaning. */
export const formatUnitLabel = (doseUnit: DoseUnit): string => {
  const pluralName = formatDoseUnit(2, doseUnit);
  return doseUnit === 'ml' || doseUnit === 'mg'
    ? pluralName
    : upperFirst(pluralName);
};
