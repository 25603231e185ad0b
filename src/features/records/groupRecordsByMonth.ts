import {groupBy} from 'es-toolkit';
import type {MedicalRecord} from '../../shared/api/types';
import type {LocalDate} from '../../shared/time';

export type RecordListItem =
  | {kind: 'month'; key: string; firstDate: LocalDate}
  | {
      kind: 'record';
      key: string;
      record: MedicalRecord;
      isFirstInMonth: boolean;
      isLastInMonth: boolean;
    };

/** Returns a flat list, as FlashList needs, with a heading before each month's records. */
export const groupRecordsByMonth = (
  sortedRecords: MedicalRecord[],
): RecordListItem[] =>
  Object.entries(
    groupBy(sortedRecords, record => record.recordDate.slice(0, 7)),
  ).flatMap(([month, records]): RecordListItem[] => [
    {kind: 'month', key: month, firstDate: `${month}-01`},
    ...records.map((record, index): RecordListItem => ({
      kind: 'record',
      key: record.id,
      record,
      isFirstInMonth: index === 0,
      isLastInMonth: index === records.length - 1,
    })),
  ]);
