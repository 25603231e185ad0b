import {PDFDocument} from '@cantoo/pdf-lib';
import {screen, waitFor} from '@testing-library/react-native';
import {createTestStore} from '../../../test/createTestStore';
import {LINKED_MEMBER} from '../../../test/factories/medicineChanges';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createRecordMutations} from '../../../test/factories/records';
import {pressControl, renderApp, renderStore} from '../../../test/renderApp';
import {sessionExpired} from '../../features/account/accountSlice';
import {commitAction} from '../../shared/store/commitAction';

test('opens from Home offline and with an expired session', async () => {
  const {store} = await createTestStore({
    members: [
      {member: {allergies: 'Penicillin'}, mutations: createMedicineMutations()},
    ],
  });
  await store.dispatch(commitAction(sessionExpired()));
  await renderStore(store);

  await pressControl(/^Show a doctor/);

  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  expect(screen.getByText('1 tablet at 8:00 AM, every day.')).toBeOnTheScreen();
});

test('says when the other phone of a linked member last updated', async () => {
  const link = LINKED_MEMBER.link && {
    ...LINKED_MEMBER.link,
    peerSyncedAt: Date.parse('2027-01-29T07:40Z'),
  };
  await renderApp({members: [{member: {...LINKED_MEMBER, link}}]});

  await pressControl(/^Show a doctor/);

  expect(
    screen.getByText(
      'Last update from the other family phone: 29 January 2027, 7:40 AM.',
    ),
  ).toBeOnTheScreen();
});

test('says that it may be incomplete after an interrupted pull', async () => {
  await renderApp({members: [{member: {version: 12}}]});

  await pressControl(/^Show a doctor/);

  expect(screen.getByText(/so this may be incomplete/)).toBeOnTheScreen();
});

test('opens the latest prescription', async () => {
  await renderApp({
    mutations: [
      ...createRecordMutations({title: 'Eye clinic', recordDate: '2027-01-20'}),
      ...createRecordMutations({recordDate: '2026-06-01'}),
    ],
  });
  await pressControl(/^Show a doctor/);

  await pressControl(/, Prescription/);

  expect(screen.getByRole('heading', {name: 'Eye clinic'})).toBeOnTheScreen();
});

test('shares a dated PDF with a page for the summary and one for the timetable', async () => {
  const {services} = await renderApp({mutations: createMedicineMutations()});
  const {sharedFiles} = services.fileSharer;
  await pressControl(/^Show a doctor/);

  await pressControl('Share or print');

  await waitFor(() =>
    expect(sharedFiles).toMatchObject([
      {
        name: 'Medical summary Margaret 2027-02-01.pdf',
        mimeType: 'application/pdf',
      },
    ]),
  );
  expect(
    (await PDFDocument.load(sharedFiles[0]?.bytes ?? '')).getPageCount(),
  ).toBe(2);
});

test('offers a text file instead of a PDF that cannot print the name', async () => {
  const {services} = await renderApp({members: [{member: {name: 'सीता'}}]});
  await pressControl(/^Show a doctor/);

  await pressControl('Share or print');
  await pressControl('Share as text');

  expect(services.fileSharer.sharedFiles).toMatchObject([
    {name: 'Medical summary सीता 2027-02-01.txt', mimeType: 'text/plain'},
  ]);
});

test('shows a failed share', async () => {
  const {services} = await renderApp();
  jest
    .spyOn(services.fileSharer, 'shareBytes')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressControl(/^Show a doctor/);

  await pressControl('Share or print');

  expect(
    await screen.findByText(/^The summary could not be shared/),
  ).toBeOnTheScreen();
});
