import {v4 as createUuid} from 'uuid';
import type {Mutation, Schedule} from '../../src/shared/api/types';
import {
  createDailySchedules,
  createMedicineMutations,
  createSchedule,
  type MedicineOptions,
} from './medicines';

/** Weekday amounts and taper steps at one time of day share its `doseTimeId`. */
const createSchedulesAt = (
  timeOfDay: string,
  variants: Partial<Schedule>[],
): Schedule[] => {
  const doseTimeId = createUuid();
  return variants.map(variant =>
    createSchedule({doseTimeId, timeOfDay, ...variant}),
  );
};

/** One medicine of each kind of regimen, all from Monday 2027-02-01. */
export const createTenPrescriptions = () =>
  ({
    warfarin: {
      name: 'Warfarin',
      color: 'violet',
      stockQty: 56,
      version: {
        strength: '3 mg',
        schedules: createSchedulesAt('18:00', [
          {doseQty: 2, recurrence: {pattern: 'weekdays', weekdays: [1, 3, 5]}},
          {
            doseQty: 1,
            recurrence: {pattern: 'weekdays', weekdays: [2, 4, 6, 7]},
          },
        ]),
      },
    },
    alendronate: {
      name: 'Alendronate',
      color: 'mint',
      mealRelation: 'before',
      refillThreshold: 1,
      stockQty: 4,
      version: {
        strength: '70 mg',
        schedules: [
          createSchedule({recurrence: {pattern: 'weekdays', weekdays: [7]}}),
        ],
      },
    },
    prednisolone: {
      name: 'Prednisolone',
      color: 'peach',
      mealRelation: 'after',
      stockQty: 100,
      version: {
        strength: '5 mg',
        endDate: '2027-02-28',
        schedules: createSchedulesAt('08:00', [
          {doseQty: 6, startDate: '2027-02-01', endDate: '2027-02-07'},
          {doseQty: 4, startDate: '2027-02-08', endDate: '2027-02-14'},
          {doseQty: 2, startDate: '2027-02-15', endDate: '2027-02-21'},
          {doseQty: 1, startDate: '2027-02-22', endDate: '2027-02-28'},
        ]),
      },
    },
    eyeDrops: {
      name: 'Hypromellose',
      instructions: 'left eye',
      version: {
        strength: '0.3%',
        form: 'drops',
        doseUnit: 'drop',
        schedules: createDailySchedules('08:00', '12:00', '16:00', '20:00'),
      },
    },
    inhaler: {
      name: 'Beclometasone',
      color: 'amber',
      refillThreshold: 28,
      stockQty: 200,
      version: {
        strength: '100 micrograms',
        form: 'inhaler',
        doseUnit: 'puff',
        schedules: [
          createSchedule({timeOfDay: '08:00', doseQty: 2}),
          createSchedule({timeOfDay: '20:00', doseQty: 2}),
        ],
      },
    },
    insulin: {
      name: 'Insulin',
      color: 'rose',
      mealRelation: 'before',
      refillThreshold: 210,
      stockQty: 900,
      version: {
        strength: null,
        form: 'injection',
        doseUnit: 'unit',
        schedules: [
          createSchedule({timeOfDay: '08:00', doseQty: 18}),
          createSchedule({timeOfDay: '20:00', doseQty: 12}),
        ],
      },
    },
    bisoprolol: {
      name: 'Bisoprolol',
      color: 'rose',
      stockQty: 28,
      version: {
        strength: '2.5 mg',
        schedules: [createSchedule({doseQty: 0.5})],
      },
    },
    paracetamol: {
      name: 'Paracetamol',
      stockQty: 32,
      version: {mode: 'as_needed', asNeededDoseQty: 2, schedules: []},
    },
    monthlyInjection: {
      name: 'Hydroxocobalamin',
      color: 'violet',
      version: {
        strength: '1 mg',
        form: 'injection',
        doseUnit: 'injection',
        schedules: [
          createSchedule({recurrence: {pattern: 'monthly', dayOfMonth: 3}}),
        ],
      },
    },
    antibiotic: {
      name: 'Amoxicillin',
      color: 'amber',
      stockQty: 15,
      version: {
        form: 'capsule',
        doseUnit: 'capsule',
        effectiveFrom: '2027-02-01T14:00',
        courseStartedAt: '2027-02-01T14:00',
        maxDoseCount: 15,
        schedules: createDailySchedules('08:00', '14:00', '20:00'),
      },
    },
  }) satisfies Record<string, MedicineOptions>;

export const createTenPrescriptionMutations = (): Mutation[] =>
  Object.values(createTenPrescriptions()).flatMap(createMedicineMutations);
