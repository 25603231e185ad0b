import type {UnknownAction} from '@reduxjs/toolkit';
import {sessionExpired} from '../../src/features/account/accountSlice';
import {resultsReceived} from '../../src/features/entities/entitiesSlice';
import {transferFailed} from '../../src/features/pages/pageTransfersSlice';
import {MEMBER_ID} from '../../test/factories/accounts';
import {createMedicineMutations} from '../../test/factories/medicines';
import {createRecordMutations} from '../../test/factories/records';
import {dispatchAction} from '../dispatchAction';
import {API_URL} from '../environment';
import {test} from '../fixtures';
import type {Phone} from '../Phone';
import {attachSamplePages, launchWithRecord} from '../recordSetup';
import {signUp} from '../signIn';
import {captureAtText} from './captureAtText';

// Sequence numbers: 0 Margaret, 1 to 3 the medicine, 4 the parent, 5 to 8 the record.
const MEMBERS = [
  {
    mutations: createMedicineMutations({
      name: 'Hydrochlorothiazide and irbesartan',
      stockQty: 28,
    }),
  },
  {
    member: {
      id: '66666666-6666-4666-8666-666666666666',
      name: 'Venkatanarasimha Rajuvaripeta Srinivasan',
      relation: 'parent' as const,
    },
    mutations: createRecordMutations({
      doctorName: 'Dr Okafor',
      pages: [{}, {}],
      readings: [{}],
    }),
  },
];

const commitAction = (phone: Phone, action: UnknownAction) =>
  phone.page.evaluate(
    committedAction =>
      window.phoneControls.store.extra.persistence.commit(() => [
        committedAction,
      ]),
    action,
  );

test('everything is backed up', async ({phone}) => {
  await signUp(phone);
  await phone.openRoute('Settings');
  await captureAtText(phone, /^On a new phone/, 'backup-complete');
});

test('changes are unsent', async ({phone}) => {
  await phone.launchSeeded({members: MEMBERS});
  await phone.openRoute('Scan', {memberId: MEMBER_ID});
  await phone.pressControl('Take the photo');
  await phone.pressControl('Done');
  await phone.getText('Add medicines from this prescription').waitFor();
  await phone.openRoute('Settings');
  await captureAtText(phone, /^This phone is offline/, 'backup-offline');

  // The seeded tokens are not valid, so no request may reach the server.
  await phone.page.route(`${API_URL}/**`, () => {});
  await phone.setOnline(true);
  await captureAtText(phone, /^Backing up now/, 'backup-sending');

  await phone.page.route(`${API_URL}/**`, route => route.abort());
  await phone.pressControl('Back up now');
  await captureAtText(phone, /^Backup did not work/, 'backup-failing');
});

test('a page was refused', async ({phone}) => {
  const pageId = 'refused-page';
  await launchWithRecord(phone, {pages: [{id: pageId}]});
  await attachSamplePages(phone);
  await dispatchAction(
    phone,
    transferFailed({pageId, failure: 'quotaExceeded'}),
  );
  await phone.openRoute('Settings');
  await captureAtText(phone, /^A page could not/, 'backup-page-rejected');
});

test('the session has expired', async ({phone}) => {
  await phone.launchSeeded({members: MEMBERS});
  await commitAction(phone, sessionExpired());
  await phone.pressControl('Not now');
  await captureAtText(phone, /^Backup has stopped/, 'backup-expired-home');
  await phone.openRoute('Settings');
  await captureAtText(phone, /^Sign in again/, 'backup-expired-settings');
});

test('changes were rejected', async ({phone}) => {
  await phone.launchSeeded({members: MEMBERS});
  await commitAction(
    phone,
    resultsReceived({
      2: {status: 'rejected', reason: 'invalid'},
      5: {status: 'rejected', reason: 'limit_exceeded'},
      6: {status: 'rejected', reason: 'not_found'},
      8: {status: 'rejected', reason: 'not_found'},
    }),
  );
  await captureAtText(phone, /could not be backed up/, 'backup-rejected-home');
  await phone.pressControl(/See why$/);
  await phone.captureScreen('backup-rejected-list');

  await phone.pressControl('Discard: Diabetes review');
  await phone.captureScreen('backup-rejected-discard');
  await phone.pressControl('Yes, discard it');
  await phone.pressControl(/^Try again: Hydrochlorothiazide/);
  await captureAtText(phone, /^Nothing needs/, 'backup-rejected-empty');
});
