import {userUpdated} from '../../../src/features/account/accountSlice';
import {
  getSuccessorFields,
  listScheduleVersions,
} from '../../../src/features/medicines/scheduleVersions';
import {addMember} from '../../../src/features/members/addMember';
import {getResponseData, throwOnError} from '../../../src/shared/api/errors';
import type {Mutation, Schedule} from '../../../src/shared/api/types';
import {commitAction} from '../../../src/shared/store/commitAction';
import {createMemberProfile} from '../../../test/factories/accounts';
import {
  createMedicineMutations,
  createSchedule,
  createScheduleVersion,
  createStockEntry,
} from '../../../test/factories/medicines';
import {createUniqueEmail} from '../../signIn';
import {Device} from './Device';

export const MEDICINE_ID = '33333333-3333-4333-8333-333333333333';
const DOSE_TIME_ID = '44444444-4444-4444-8444-444444444444';

export const createDevice = async (email = createUniqueEmail()) => {
  const device = new Device();
  await device.signIn(email);
  await device.syncNow();
  return device;
};

/** Its one member, Mum, takes 1 tablet of Metformin at 08:00 daily. */
export const createOwnerDevice = async (
  email = createUniqueEmail(),
  stockQty = 10,
) => {
  const device = await createDevice(email);
  await device.store.dispatch(
    addMember(createMemberProfile({name: 'Mum', relation: 'parent'})),
  );
  await device.commitMutations(
    createMedicineMutations({
      id: MEDICINE_ID,
      stockQty,
      version: {schedules: [createSchedule({doseTimeId: DOSE_TIME_ID})]},
    }),
  );
  await device.syncNow();
  return device;
};

export const createTwoOfflineDevices = async () => {
  const email = createUniqueEmail();
  const first = await createOwnerDevice(email);
  const second = await createDevice(email);
  first.setOnline(false);
  second.setOnline(false);
  return {first, second};
};

/** A device of a new account that is linked to `owner`'s selected member. */
export const createLinkedDevice = async (
  owner: Device,
  {isPatient}: {isPatient: boolean},
) => {
  const device = await createDevice();
  await device.store.dispatch(
    commitAction(userUpdated({displayName: 'Margaret'})),
  );
  await device.syncNow();
  const {code, invitationId} = getResponseData(
    await owner.client.POST('/members/{memberId}/invitations', {
      params: {path: {memberId: owner.data.member.id}},
    }),
  );
  throwOnError(await device.client.POST('/claims', {body: {code, isPatient}}));
  throwOnError(
    await owner.client.POST('/invitations/{invitationId}/approve', {
      params: {path: {invitationId}},
    }),
  );
  await device.syncNow();
  return device;
};

/** Reconnects the devices. The second pass gives each device what the later ones pushed. */
export const syncDevices = async (...devices: Device[]) => {
  for (const device of [...devices, ...devices]) {
    device.setOnline(true);
    await device.syncNow();
  }
};

export const renameMedicine = (device: Device, name: string) =>
  device.commitMutations([
    {
      operation: 'update',
      entityType: 'medicines',
      id: MEDICINE_ID,
      fields: {name},
    },
  ]);

export const addRefill = (device: Device, quantity: number) => {
  const at = device.services.clock.time;
  const row = createStockEntry(MEDICINE_ID, {
    reason: 'refill',
    quantity,
    at,
    createdAt: at,
  });
  return device.commitMutations([
    {operation: 'create', entityType: 'stockEntries', row},
  ]);
};

export const replaceSchedules = (
  device: Device,
  effectiveFrom: string,
  schedules: Partial<Schedule>[],
) => {
  const row = createScheduleVersion(MEDICINE_ID, {
    ...getSuccessorFields(listScheduleVersions(device.data, MEDICINE_ID)),
    effectiveFrom,
    schedules: schedules.map(schedule =>
      createSchedule({doseTimeId: DOSE_TIME_ID, ...schedule}),
    ),
    createdAt: device.services.clock.time,
  });
  const mutation: Mutation = {
    operation: 'create',
    entityType: 'scheduleVersions',
    row,
  };
  return device.commitMutations([mutation]);
};
