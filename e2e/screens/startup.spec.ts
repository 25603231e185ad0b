import {test} from '../fixtures';

test('storage cannot be read', async ({phone}) => {
  await phone.page.addInitScript(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new Error('simulated storage failure');
    };
  });
  await phone.page.goto('/phone.html');
  await phone.getControl('Try again').waitFor();
  await phone.captureScreen('startup-failed');
});

test('storage is being read', async ({phone}) => {
  // The request that this returns never succeeds or fails.
  await phone.page.addInitScript('indexedDB.open = () => ({})');
  await phone.page.goto('/phone.html');

  await phone.page.getByRole('progressbar').waitFor();
  await phone.captureScreen('startup-loading');
});

test('a screen throws while rendering', async ({phone}) => {
  await phone.launchSeeded();
  // This route reads parameters that are not passed.
  await phone.openRoute('MemberDetail');
  await phone.getText('Something went wrong').waitFor();
  await phone.captureScreen('crash');
});
