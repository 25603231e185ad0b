import type {Route} from '@playwright/test';
import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {test} from '../fixtures';
import {signUp} from '../signIn';

test('export with progress, failure and an expired session', async ({
  phone,
}) => {
  await signUp(phone);
  await phone.openRoute('ExportData');
  await phone.getControl('Export').waitFor();
  await phone.captureScreen('export-ready');

  const heldRoute = new Promise<Route>(resolve =>
    phone.page.route('**/export', resolve, {times: 1}),
  );
  await phone.pressControl('Export');
  await phone.getText('Step 2 of 2').waitFor();
  await phone.captureScreen('export-progress');
  await (await heldRoute).abort();
  await phone.getControl('Try again').waitFor();
  await phone.captureScreen('export-failed');
  await phone.pressControl('Try again');
  await phone.getText('Your file was made').waitFor();
  await phone.captureScreen('export-done');

  await phone.pressControl('Export again');
  await phone.page.evaluate(() =>
    window.phoneControls.services.tokenStorage.clearTokens(),
  );
  await phone.pressControl('Export');
  await phone.getControl('Sign in again').waitFor();
  await phone.captureScreen('export-session-expired');
});

test('export without a complete backup', async ({phone}) => {
  // The seeded tokens are invalid, so no request may reach the real server.
  await phone.page.routeWebSocket('**/live', () => {});
  await phone.launchSeeded({
    members: createDemoHousehold().map(({member}) => ({member})),
  });
  await phone.openRoute('ExportData');
  await phone.getControl('Open the summary').waitFor();
  await phone.captureScreen('export-offline');

  await phone.page.route('**/users/me', async route =>
    route.fulfill({
      json: await phone.page.evaluate(
        () => window.phoneControls.store.getState().account.user,
      ),
    }),
  );
  await phone.page.route('**/members', route =>
    route.fulfill({json: {members: [], removals: []}}),
  );
  await phone.page.route('**/invitations', route =>
    route.fulfill({json: {invitations: []}}),
  );
  await phone.page.route('**/claims', route =>
    route.fulfill({json: {claims: []}}),
  );
  await phone.page.route('**/members/*', route =>
    route.fulfill({status: 409, json: {code: 'limit_exceeded', message: ''}}),
  );
  await phone.setOnline(true);
  await phone.pressControl('Dad', 'radio');
  await phone.captureScreen('export-choose-person');
  await phone.pressControl('Export');
  await phone.getControl('Export without them').waitFor();
  await phone.captureScreen('export-incomplete');
});
