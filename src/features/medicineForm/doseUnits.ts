import type {DoseUnit, MedicineForm} from '../../shared/api/types';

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
