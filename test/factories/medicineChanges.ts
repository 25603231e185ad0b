import type {
  Member,
  Mutation,
  ScheduleVersion,
} from '../../src/shared/api/types';
import {createMemberLink, PEER_USER_ID} from './accounts';
import {
  createMedicineMutations,
  createSchedule,
  createScheduleVersion,
  type MedicineOptions,
} from './medicines';

export const MEDICINE_ID = '44444444-4444-4444-8444-444444444444';

const FIRST_VERSION_ID = '66666666-6666-4666-8666-666666666666';
const DOSE_TIME_ID = '77777777-7777-4777-8777-777777777777';

/** The member is shared with Anil, whose id is `PEER_USER_ID`. */
export const LINKED_MEMBER: Partial<Member> = {
  linkStatus: 'linked',
  link: createMemberLink({peerSyncedAt: null}),
};

/** Every result has the same `doseTimeId`, as the edits of one daily time do. */
export const createOnceDaily = (timeOfDay: string, doseQty = 1) => [
  createSchedule({doseTimeId: DOSE_TIME_ID, timeOfDay, doseQty}),
];

/** `createMedicineMutations` with the fixed ids that `createEdit` refers to. */
export const createEditableMedicine = ({
  version,
  ...options
}: MedicineOptions = {}): Mutation[] =>
  createMedicineMutations({
    id: MEDICINE_ID,
    version: {
      id: FIRST_VERSION_ID,
      schedules: createOnceDaily('08:00'),
      ...version,
    },
    ...options,
  });

/** Replaces the first version on 2027-02-01 at 06:00. Two such edits are concurrent. */
export const createEdit = (overrides: Partial<ScheduleVersion>): Mutation => ({
  operation: 'create',
  entityType: 'scheduleVersions',
  row: createScheduleVersion(MEDICINE_ID, {
    sequenceNumber: 2,
    replacedVersionIds: [FIRST_VERSION_ID],
    effectiveFrom: '2027-02-01T06:00',
    createdAt: Date.parse('2027-02-01T06:00Z'),
    schedules: createOnceDaily('08:00'),
    ...overrides,
  }),
});

/** This phone moves 08:00 to 09:00, and Anil's then moves it to 10:00. */
export const createConflictingEdits = (): Mutation[] => [
  createEdit({schedules: createOnceDaily('09:00')}),
  createEdit({
    schedules: createOnceDaily('10:00'),
    createdAt: Date.parse('2027-02-01T06:30Z'),
    createdByUserId: PEER_USER_ID,
  }),
];
