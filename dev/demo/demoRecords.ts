import {v4 as createUuid} from 'uuid';
import type {
  LabReading,
  MedicalRecord,
  Mutation,
} from '../../src/shared/api/types';
import {addDays, type LocalDate} from '../../src/shared/time';

export const PRESCRIPTION_ID = '44444444-4444-4444-8444-444444444441';
export const LAB_REPORT_ID = '44444444-4444-4444-8444-444444444442';
export const DISCHARGE_ID = '44444444-4444-4444-8444-444444444443';

type Reading = Pick<LabReading, 'label' | 'value' | 'unit'>;

export type DemoRecord = Pick<MedicalRecord, 'title' | 'type'> &
  Partial<MedicalRecord> & {ageDays: number; readings?: Reading[]};

const createBloodTest = (
  ageDays: number,
  hba1c: number,
  cholesterol: number,
): DemoRecord => ({
  title: 'Blood test',
  type: 'lab_report',
  facility: 'City Lab',
  ageDays,
  readings: [
    {label: 'HbA1c', value: hba1c, unit: 'mmol/mol'},
    {label: 'Cholesterol', value: cholesterol, unit: 'mmol/L'},
  ],
});

export const OWN_RECORDS: DemoRecord[] = [
  {
    id: PRESCRIPTION_ID,
    title: 'Diabetes review',
    type: 'prescription',
    doctorName: 'Dr Rao',
    facility: 'Park Road Surgery',
    notes: 'Next review in six months.',
    ageDays: 30,
  },
  {...createBloodTest(5, 51, 4.6), id: LAB_REPORT_ID},
  createBloodTest(96, 55, 5.1),
  createBloodTest(220, 58, 5.4),
  {
    title: 'New glasses',
    type: 'bill',
    facility: 'High Street Opticians',
    ageDays: 12,
  },
];

export const PARENT_RECORDS: DemoRecord[] = [
  {
    id: DISCHARGE_ID,
    title: 'Knee operation',
    type: 'discharge',
    facility: 'St Mary’s Hospital',
    ageDays: 30,
  },
  {
    title: 'Hospital bill',
    type: 'bill',
    facility: 'St Mary’s Hospital',
    ageDays: 24,
  },
  {
    title: 'Eye clinic',
    type: 'prescription',
    doctorName: 'Dr Müller',
    ageDays: 61,
  },
];

export const createDemoRecordMutations = (
  {ageDays, readings = [], ...fields}: DemoRecord,
  today: LocalDate,
): Mutation[] => {
  const recordDate = addDays(today, -ageDays);
  const createdAt = Date.parse(recordDate);
  const record: MedicalRecord = {
    id: createUuid(),
    recordDate,
    doctorName: null,
    facility: null,
    notes: null,
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  return [
    {operation: 'create', entityType: 'records', row: record},
    ...readings.map((reading): Mutation => ({
      operation: 'create',
      entityType: 'labReadings',
      row: {
        ...reading,
        id: createUuid(),
        recordId: record.id,
        takenOn: recordDate,
        createdAt,
      },
    })),
  ];
};
