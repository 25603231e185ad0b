import {v4 as createUuid} from 'uuid';
import type {
  Medicine,
  Mutation,
  Schedule,
  ScheduleVersion,
  StockEntry,
} from '../../src/shared/api/types';
import {USER_ID} from './accounts';

const SAVED_AT = Date.parse('2027-02-01T00:00Z');

export const createSchedule = (
  overrides: Partial<Schedule> = {},
): Schedule => ({
  doseTimeId: createUuid(),
  timeOfDay: '08:00',
  doseQty: 1,
  recurrence: {pattern: 'daily'},
  startDate: null,
  endDate: null,
  ...overrides,
});

export const createDailySchedules = (...times: string[]): Schedule[] =>
  times.map(timeOfDay => createSchedule({timeOfDay}));

export const createMedicine = (
  overrides: Partial<Medicine> = {},
): Medicine => ({
  id: createUuid(),
  name: 'Metformin',
  recordId: null,
  mealRelation: 'any',
  instructions: null,
  color: 'sky',
  isStockTracked: false,
  refillThreshold: 5,
  createdAt: SAVED_AT,
  ...overrides,
});

export const createScheduleVersion = (
  medicineId: string,
  overrides: Partial<ScheduleVersion> = {},
): ScheduleVersion => ({
  id: createUuid(),
  medicineId,
  sequenceNumber: 1,
  replacedVersionIds: [],
  effectiveFrom: '2027-02-01T00:00',
  mode: 'scheduled',
  strength: '500 mg',
  form: 'tablet',
  doseUnit: 'tablet',
  startDate: '2027-02-01',
  endDate: null,
  maxDoseCount: null,
  courseStartedAt: null,
  asNeededDoseQty: null,
  schedules: [createSchedule()],
  createdAt: SAVED_AT,
  createdByUserId: USER_ID,
  ...overrides,
});

export const createStockEntry = (
  medicineId: string,
  overrides: Partial<StockEntry> = {},
): StockEntry => ({
  id: createUuid(),
  medicineId,
  reason: 'correction',
  quantity: 10,
  at: SAVED_AT,
  createdAt: SAVED_AT,
  ...overrides,
});

export type MedicineOptions = Partial<Medicine> & {
  version?: Partial<ScheduleVersion>;
  stockQty?: number;
};

/** Defaults to Metformin 500 mg, 1 tablet at 08:00 daily from Monday 2027-02-01. */
export const createMedicineMutations = ({
  version,
  stockQty,
  ...overrides
}: MedicineOptions = {}): Mutation[] => {
  const medicine = createMedicine({
    isStockTracked: stockQty !== undefined,
    ...overrides,
  });
  const {id, createdAt} = medicine;
  const mutations: Mutation[] = [
    {operation: 'create', entityType: 'medicines', row: medicine},
    {
      operation: 'create',
      entityType: 'scheduleVersions',
      row: createScheduleVersion(id, {createdAt, ...version}),
    },
  ];
  if (stockQty !== undefined) {
    const row = createStockEntry(id, {
      quantity: stockQty,
      at: createdAt,
      createdAt,
    });
    mutations.push({operation: 'create', entityType: 'stockEntries', row});
  }
  return mutations;
};
