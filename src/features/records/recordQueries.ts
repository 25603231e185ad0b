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

const groupPagesByRecord = weakMapMemoize((table: MemberData['recordPages']) =>
  groupBy(Object.values(table), page => page.recordId),
);

// Two phones can add pages with the same order; the id sorts them alike on both.
export const listRecordPages = (
  data: MemberData,
  recordId: string,
): RecordPage[] =>
  sortBy(groupPagesByRecord(data.recordPages)[recordId] ?? [], ['order', 'id']);
