import {createComparisonKey} from '../../shared/text/normalizeText';
import {
  isPastMedicine,
  listMedicineStates,
  type MedicineState,
} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import type {MedicineFormValues} from './formValues';

export type SameNameMedicine = MedicineState & {hasSameStrength: boolean};

// `createComparisonKey` drops punctuation, which would make "2.5 mg" equal "25 mg".
const createStrengthKey = (strength: string | null): string =>
  (strength ?? '').toLowerCase().replace(/\s/g, '');

/** Ignores past medicines and prefers the same strength. */
export const findSameNameMedicine = (
  data: MemberData,
  {name, strength}: Pick<MedicineFormValues, 'name' | 'strength'>,
  now: number,
): SameNameMedicine | null => {
  const matches = listMedicineStates(data, now)
    .filter(
      state =>
        !isPastMedicine(state) &&
        createComparisonKey(state.medicine.name) === createComparisonKey(name),
    )
    .map(state => ({
      ...state,
      hasSameStrength:
        createStrengthKey(state.version.strength) ===
        createStrengthKey(strength),
    }));
  return matches.find(match => match.hasSameStrength) ?? matches[0] ?? null;
};
