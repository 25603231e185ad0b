import {weakMapMemoize} from '@reduxjs/toolkit';
import {deburr} from 'es-toolkit';
import type {MedicalRecord, RecordType} from '../../shared/api/types';

export type RecordFilter = {query: string; type: RecordType | null};

// `deburr` loops over every character in JavaScript, so it is given only those that need it.
const NON_ASCII_RUN = /[^ -~]+/g;

/** Ignores case, accents, spacing and the punctuation in "Dr. O’Neill". */
export const normalizeSearchText = (text: string): string =>
  text
    .toLowerCase()
    .replace(NON_ASCII_RUN, deburr)
    .replace(/['‘’]/g, '')
    .replace(/[\s.,-]+/g, ' ')
    .trim();

// Spaces are removed so that "xray" finds "X-ray".
const getSearchText = weakMapMemoize(
  ({title, doctorName, facility}: MedicalRecord) =>
    normalizeSearchText([title, doctorName, facility].join('|')).replace(
      / /g,
      '',
    ),
);

/** Keeps the records whose title, doctor or facility contain every word of `query`. */
export const searchRecords = (
  records: MedicalRecord[],
  {query, type}: RecordFilter,
): MedicalRecord[] => {
  const words = normalizeSearchText(query).split(' ');
  return records.filter(record => {
    const searchText = getSearchText(record);
    return (
      (type === null || record.type === type) &&
      words.every(word => searchText.includes(word))
    );
  });
};
