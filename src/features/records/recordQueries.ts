import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy, orderBy, sortBy} from 'es-toolkit';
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

const sortRecords = weakMapMemoize((table: MemberData['records']) =>
  orderBy(Object.values(table), ['recordDate', 'createdAt'], ['desc', 'desc']),
);

/** Returns the member's records, newest first. */
export const listRecords = (data: MemberData): MedicalRecord[] =>
  sortRecords(data.records);

// Two phones can add pages with the same order; the id sorts them alike on both.
const groupPagesByRecord = weakMapMemoize((table: MemberData['recordPages']) =>
  groupBy(sortBy(Object.values(table), ['order', 'id']), page => page.recordId),
);

const NO_PAGES: RecordPage[] = [];

export const listRecordPages = (
  data: MemberData,
  recordId: string,
): RecordPage[] => groupPagesByRecord(data.recordPages)[recordId] ?? NO_PAGES;
