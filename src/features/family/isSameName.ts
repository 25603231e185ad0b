import {normalizeSearchText} from '../records/searchRecords';

const normalizeName = (name: string): string =>
  normalizeSearchText(name).replace(/ /g, '');

export const isSameName = (typedName: string, name: string): boolean =>
  typedName.trim() !== '' && normalizeName(typedName) === normalizeName(name);
