import type {Member, Mutation} from '../../src/shared/api/types';
import {
  addDays,
  convertToInstant,
  convertToLocalTime,
} from '../../src/shared/time';
import {createMember, createMemberData} from '../../test/factories/accounts';
import {createDoseHistory} from '../../test/factories/doseHistory';
import {
  createMedicineMutations,
  type MedicineOptions,
} from '../../test/factories/medicines';
import {listOwnMedicines, listParentMedicines} from './demoMedicines';
import {
  createDemoRecordMutations,
  DISCHARGE_ID,
  OWN_RECORDS,
  PARENT_RECORDS,
  PRESCRIPTION_ID,
  type DemoRecord,
} from './demoRecords';

export const PARENT_MEMBER_ID = '33333333-3333-4333-8333-333333333333';

const HISTORY_DAY_COUNT = 30;

export type DemoMember = {member: Member; mutations: Mutation[]};

const createDemoMember = (
  member: Member,
  medicines: MedicineOptions[],
  records: DemoRecord[],
  now: number,
): DemoMember => {
  const today = convertToLocalTime(now, member.timeZone).localDate;
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const medicineMutations = medicines.flatMap(medicine =>
    createMedicineMutations({
      ...medicine,
      createdAt: convertToInstant(startDate, '00:00', member.timeZone),
      version: {
        ...medicine.version,
        startDate,
        effectiveFrom: `${startDate}T00:00`,
      },
    }),
  );
  const doseEvents = createDoseHistory(
    createMemberData(medicineMutations, member),
    startDate,
    now,
  );
  return {
    member,
    mutations: [
      ...records.flatMap(record => createDemoRecordMutations(record, today)),
      ...medicineMutations,
      ...doseEvents.map((row): Mutation => ({
        operation: 'create',
        entityType: 'doseEvents',
        row,
      })),
    ],
  };
};

/** Two members with a month of history up to `now`, an ISO 8601 instant. */
export const createDemoHousehold = (
  now = '2027-02-01T08:02Z',
  timeZone = 'Europe/London',
): DemoMember[] => {
  const ownMember = createMember({
    timeZone,
    birthYear: 1960,
    allergies: 'Penicillin',
    conditions: 'Type 2 diabetes, high blood pressure',
  });
  const parent = createMember({
    id: PARENT_MEMBER_ID,
    name: 'Dad',
    relation: 'parent',
    timeZone,
    birthYear: 1938,
    conditions: 'Atrial fibrillation, glaucoma',
    emergencyContact: 'Margaret (daughter), 07700 900123',
  });
  return [
    createDemoMember(
      ownMember,
      listOwnMedicines(PRESCRIPTION_ID),
      OWN_RECORDS,
      Date.parse(now),
    ),
    createDemoMember(
      parent,
      listParentMedicines(DISCHARGE_ID),
      PARENT_RECORDS,
      Date.parse(now),
    ),
  ];
};
