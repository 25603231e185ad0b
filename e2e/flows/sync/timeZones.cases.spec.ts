import {expect, test} from '@playwright/test';
import {addMember} from '../../../src/features/members/addMember';
import {createMemberProfile} from '../../../test/factories/accounts';
import {createMedicineAt} from '../../../test/factories/answers';
import {createUniqueEmail} from '../../signIn';
import {createDevice} from './scenarios';

const INITIAL_HOST_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// Node applies an assignment to TZ at once, and a worker runs further tests.
test.afterEach(() => {
  process.env.TZ = INITIAL_HOST_ZONE;
});

/** Saves a daily medicine from 2027-02-01 in a new account, and returns the account's e-mail. */
const saveMedicineInZone = async (timeZone: string, timeOfDay: string) => {
  const email = createUniqueEmail();
  const device = await createDevice(email);
  await device.store.dispatch(addMember(createMemberProfile({timeZone})));
  await device.commitMutations(createMedicineAt(timeOfDay));
  await device.syncNow();
  return email;
};

test('a startDate in Los Angeles is unchanged after three syncs', async () => {
  process.env.TZ = 'America/Los_Angeles';
  const email = await saveMedicineInZone('America/Los_Angeles', '08:00');

  const secondDevice = await createDevice(email);
  await secondDevice.syncNow();

  expect(Object.values(secondDevice.data.scheduleVersions)).toMatchObject([
    {startDate: '2027-02-01'},
  ]);
});

for (const hostZone of [
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
]) {
  test(`02:30 in Berlin is one dose on each daylight-saving date, with the host in ${hostZone}`, async () => {
    process.env.TZ = hostZone;
    const device = await createDevice(
      await saveMedicineInZone('Europe/Berlin', '02:30'),
    );

    const doses = ['2027-03-28', '2027-10-31'].flatMap(localDate =>
      device.listDoses(localDate),
    );

    expect(doses).toMatchObject([
      {scheduledAt: Date.parse('2027-03-28T01:30Z')},
      {scheduledAt: Date.parse('2027-10-31T00:30Z')},
    ]);
  });
}
