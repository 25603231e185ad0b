import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy, sortBy} from 'es-toolkit';
import type {
  MedicalRecord,
  RecordPage,
  RecordType,
} from '../../shared/api/types';
import type {MemberData} from '../entities/memberData';

export const RECORD_TYPES: RecordType[] = [
  'prescription',
  'lab_report',
  'discharge',
  'bill',
  'other',
];

// Several times faster than `orderBy` without a JIT.
const compareNewestFirst = (a: MedicalRecord, b: MedicalRecord): number => {
  if (a.recordDate === b.recordDate) {
    return b.createdAt - a.createdAt;
  }
  return a.recordDate < b.recordDate ? 1 : -1;
};

const sortRecords = weakMapMemoize((table: MemberData['records']) =>
  Object.values(table).sort(compareNewestFirst),
);

/** Returns the member's records, newest first. */
export const listRecords = (data: MemberData): MedicalRecord[] =>
  sortRecords(data.records);

const groupPagesByRecord = weakMapMemoize((table: MemberData['recordPages']) =>
  groupBy(Object.values(table), page => page.recordId),
);

// Two phones can add pages with the same order; the id sorts them alike on both.
const sortPages = weakMapMemoize((pages: RecordPage[] = []) =>
  sortBy(pages, ['order', 'id']),
);

/** The result keeps its identity until one of the member's pages changes. */
export const listRecordPages = (
  data: MemberData,
  recordId: string,
): RecordPage[] => sortPages(groupPagesByRecord(data.recordPages)[recordId]);
