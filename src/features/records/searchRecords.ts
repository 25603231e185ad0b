import {weakMapMemoize} from '@reduxjs/toolkit';
import type {MedicalRecord, RecordType} from '../../shared/api/types';
import {
  createComparisonKey,
  normalizeSearchText,
} from '../../shared/text/normalizeText';

export type RecordFilter = {query: string; type: RecordType | null};

const getSearchText = weakMapMemoize(
  ({title, doctorName, facility}: MedicalRecord) =>
    createComparisonKey([title, doctorName, facility].join('|')),
);

/** Keeps the records whose title, doctor or facility contain every word of `query`. */
export const searchRecords = (
  records: MedicalRecord[],
  {query, type}: RecordFilter,
): MedicalRecord[] => {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  return records.filter(
    record =>
      (type === null || record.type === type) &&
      words.every(word => getSearchText(record).includes(word)),
  );
};
