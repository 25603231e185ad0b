import {deburr} from 'es-toolkit';
import {
  isPastMedicine,
  listMedicineStates,
  type MedicineState,
} from '../doses/medicineState';
import type {MemberData} from '../entities/memberData';
import type {MedicineFormValues} from './formValues';

export type SameNameMedicine = MedicineState & {hasSameStrength: boolean};

const createComparisonKey = (text: string | null): string =>
  deburr(text ?? '')
    .toLowerCase()
    .replace(/[\s-]/g, '');

const isSameText = (first: string | null, second: string): boolean =>
  createComparisonKey(first) === createComparisonKey(second);

/** Ignores past medicines, case, accents, spaces and hyphens, and prefers the same strength. */
export const findSameNameMedicine = (
  data: MemberData,
  {name, strength}: Pick<MedicineFormValues, 'name' | 'strength'>,
  now: number,
): SameNameMedicine | null => {
  const matches = listMedicineStates(data, now)
    .filter(
      state => !isPastMedicine(state) && isSameText(state.medicine.name, name),
    )
    .map(state => ({
      ...state,
      hasSameStrength: isSameText(state.version.strength, strength),
    }));
  return matches.find(match => match.hasSameStrength) ?? matches[0] ?? null;
};
