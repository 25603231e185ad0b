import {createComparisonKey} from '../../shared/text/normalizeText';

export const isSameName = (typedName: string, name: string): boolean =>
  typedName.trim() !== '' &&
  createComparisonKey(typedName) === createComparisonKey(name);
