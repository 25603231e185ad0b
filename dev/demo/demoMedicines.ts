import {
  createDailySchedules,
  createSchedule,
  type MedicineOptions,
} from '../../test/factories/medicines';

// `stockQty` is the stock at the start of the history.

export const listOwnMedicines = (recordId: string): MedicineOptions[] => [
  {
    name: 'Metformin',
    color: 'sky',
    mealRelation: 'after',
    recordId,
    stockQty: 104,
    refillThreshold: 10,
    version: {
      strength: '500 mg',
      schedules: createDailySchedules('08:00', '18:00'),
    },
  },
  {
    name: 'Ramipril',
    color: 'rose',
    recordId,
    stockQty: 31,
    version: {
      strength: '5 mg',
      form: 'capsule',
      doseUnit: 'capsule',
      schedules: createDailySchedules('08:00'),
    },
  },
  {
    name: 'Vitamin D3',
    color: 'amber',
    mealRelation: 'with',
    stockQty: 90,
    version: {
      strength: null,
      form: 'capsule',
      doseUnit: 'capsule',
      schedules: createDailySchedules('13:00'),
    },
  },
  {
    name: 'Atorvastatin',
    color: 'violet',
    stockQty: 42,
    version: {strength: '20 mg', schedules: createDailySchedules('22:00')},
  },
];

export const listParentMedicines = (recordId: string): MedicineOptions[] => [
  {
    name: 'Bisoprolol',
    color: 'peach',
    recordId,
    stockQty: 28,
    version: {strength: '5 mg', schedules: [createSchedule({doseQty: 0.5})]},
  },
  {
    name: 'Timolol eye drops',
    color: 'mint',
    instructions: 'left eye',
    version: {
      strength: null,
      form: 'drops',
      doseUnit: 'drop',
      schedules: createDailySchedules('08:00', '20:00'),
    },
  },
  {
    name: 'Warfarin',
    color: 'violet',
    recordId,
    stockQty: 56,
    version: {strength: '3 mg', schedules: createDailySchedules('18:00')},
  },
  {
    name: 'Alendronate',
    color: 'sky',
    mealRelation: 'before',
    stockQty: 12,
    refillThreshold: 2,
    version: {
      strength: '70 mg',
      schedules: [
        createSchedule({
          timeOfDay: '07:00',
          recurrence: {pattern: 'weekdays', weekdays: [7]},
        }),
      ],
    },
  },
  {
    name: 'Paracetamol',
    color: 'amber',
    stockQty: 32,
    version: {mode: 'as_needed', asNeededDoseQty: 2, schedules: []},
  },
];
