import {v4 as createUuid} from 'uuid';
import type {
  LabReading,
  MedicalRecord,
  Mutation,
  RecordPage,
} from '../../src/shared/api/types';
import {JPEG_BYTES} from './fileContents';

export const RECORD_ID = '88888888-8888-4888-8888-888888888888';

const CREATED_AT = Date.parse('2027-01-08T09:00Z');

export const createRecord = (
  overrides: Partial<MedicalRecord> = {},
): MedicalRecord => ({
  id: createUuid(),
  title: 'Diabetes review',
  type: 'prescription',
  recordDate: '2027-01-08',
  doctorName: null,
  facility: null,
  notes: null,
  source: 'manual',
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...overrides,
});

type RecordOptions = Partial<MedicalRecord> & {
  pages?: Partial<RecordPage>[];
  readings?: Partial<LabReading>[];
};

/** Creates rows only, so the pages look as if another phone had added them. */
export const createRecordMutations = ({
  pages = [],
  readings = [],
  ...overrides
}: RecordOptions = {}): Mutation[] => {
  const record = createRecord(overrides);
  return [
    {operation: 'create', entityType: 'records', row: record},
    ...pages.map((page, order): Mutation => ({
      operation: 'create',
      entityType: 'recordPages',
      row: {
        id: createUuid(),
        recordId: record.id,
        mimeType: 'image/jpeg',
        sizeBytes: JPEG_BYTES.length,
        order,
        storageKey: null,
        ...page,
      },
    })),
    ...readings.map((reading): Mutation => ({
      operation: 'create',
      entityType: 'labReadings',
      row: {
        id: createUuid(),
        recordId: record.id,
        label: 'Glucose',
        value: 99,
        unit: 'mg/dL',
        takenOn: record.recordDate,
        createdAt: CREATED_AT,
        ...reading,
      },
    })),
  ];
};
