import {act, screen} from '@testing-library/react-native';
import {getMemberData} from '../../../test/createTestStore';
import {MEMBER_ID, PEER_USER_ID} from '../../../test/factories/accounts';
import {JPEG_BYTES, PDF_BYTES} from '../../../test/factories/fileContents';
import {LINKED_MEMBER} from '../../../test/factories/medicineChanges';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {
  createRecordMutations,
  RECORD_ID,
} from '../../../test/factories/records';
import {confirmQueuedMutations, saveScan} from '../../../test/pageSetup';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type {MemberSeed} from '../../../test/seedAccount';
import {sessionExpired} from '../../features/account/accountSlice';
import {commitAction} from '../../shared/store/commitAction';

const openSeededRecord = async (seed: MemberSeed) => {
  const app = await renderApp({members: [seed]});
  await openRoute('RecordDetail', {memberId: MEMBER_ID, recordId: RECORD_ID});
  return app;
};

const openRecord = (options: Parameters<typeof createRecordMutations>[0]) =>
  openSeededRecord({
    mutations: createRecordMutations({id: RECORD_ID, ...options}),
  });

const openScannedRecord = async (files?: Record<string, Uint8Array>) => {
  const app = await renderApp();
  const {recordId} = await act(() => saveScan(app, files));
  await act(() => confirmQueuedMutations(app.store));
  await openRoute('RecordDetail', {memberId: MEMBER_ID, recordId});
  const connectPhone = () =>
    act(async () => app.services.networkMonitor.setOnline(true));
  return {...app, connectPhone};
};

test('deleting a record keeps its medicine without the link', async () => {
  const {store} = await openSeededRecord({
    mutations: [
      ...createRecordMutations({id: RECORD_ID}),
      ...createMedicineMutations({recordId: RECORD_ID}),
    ],
  });
  expect(screen.getByRole('button', {name: /^Metformin/})).toBeOnTheScreen();

  await pressControl('Delete record');
  await pressControl('Yes, delete it');

  const {records, medicines} = getMemberData(store);
  expect(records).toEqual({});
  expect(Object.values(medicines)).toMatchObject([{recordId: null}]);
});

test('offers Delete only to the owner', async () => {
  await openSeededRecord({
    member: {...LINKED_MEMBER, ownerUserId: PEER_USER_ID},
    mutations: createRecordMutations({id: RECORD_ID}),
  });

  expect(
    screen.getByText('Only Margaret can delete this record.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete record'})).toBeNull();
});

test('shares the pages under the title of their record', async () => {
  const {services} = await openScannedRecord({
    first: JPEG_BYTES,
    second: PDF_BYTES,
  });

  await pressControl('Share');

  expect(services.fileSharer.sharedFiles).toMatchObject([
    {name: 'Prescription, 1 Feb 2027 1.jpg', bytes: JPEG_BYTES},
    {name: 'Prescription, 1 Feb 2027 2.pdf', bytes: PDF_BYTES},
  ]);
});

describe('upload', () => {
  test('shows its progress', async () => {
    const {services, connectPhone} = await openScannedRecord();
    jest
      .spyOn(services.pageTransfer, 'uploadFile')
      .mockImplementation(({onProgress}) => {
        onProgress?.(0.4);
        return new Promise(() => {});
      });

    await connectPhone();

    expect(await screen.findByText('Backing up, 40%')).toBeOnTheScreen();
  });

  test('succeeds on Retry after a failure', async () => {
    const {services, connectPhone} = await openScannedRecord();
    jest
      .spyOn(services.pageTransfer, 'uploadFile')
      .mockResolvedValueOnce({status: 409});
    await connectPhone();
    await screen.findByText(/^Your backup is full/);

    await pressControl('Retry page 1');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  test('turns to the next page', async () => {
    await openScannedRecord({first: JPEG_BYTES, second: JPEG_BYTES});
    await pressControl(/^Page 1/);

    await pressControl('Next page');

    expect(screen.getByRole('img', {name: 'Page 2 of 2'})).toBeOnTheScreen();
  });

  test('zooms a PDF with the button', async () => {
    await openScannedRecord({first: PDF_BYTES});
    await pressControl(/^Page 1/);

    await pressControl('Zoom in');

    expect(screen.getByTestId('pdf-zoom-1.75')).toBeOnTheScreen();
  });

  test('says that a PDF is locked', async () => {
    const {services} = await openScannedRecord({first: PDF_BYTES});
    services.pdfResult.error = 'locked';

    await pressControl(/^Page 1/);

    expect(screen.getByText('This PDF is locked')).toBeOnTheScreen();
  });

  test('shares a locked PDF with another app', async () => {
    const {services} = await openScannedRecord({first: PDF_BYTES});
    services.pdfResult.error = 'locked';
    await pressControl(/^Page 1/);

    await pressControl('Open elsewhere');

    expect(services.fileSharer.sharedFiles).toMatchObject([{bytes: PDF_BYTES}]);
  });

  test('shows a stored page offline with an expired session', async () => {
    const {store} = await openScannedRecord();
    await act(() => store.dispatch(commitAction(sessionExpired())));

    await pressControl(/^Page 1/);

    expect(screen.getByRole('img', {name: 'Photo'})).toBeOnTheScreen();
  });

  test('offers sign-in for a page that an expired session cannot download', async () => {
    const {store} = await openRecord({pages: [{storageKey: 'key'}]});
    await act(() => store.dispatch(commitAction(sessionExpired())));

    await pressControl(/^Page 1/);

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });

  test('explains a page that another phone has not uploaded', async () => {
    await openRecord({pages: [{}]});

    await pressControl('Page 1, Still on another phone');

    expect(
      screen.getByText(/^Open Dosefolio on the phone that added it/),
    ).toBeOnTheScreen();
  });
});

describe('lab reading', () => {
  test('is added with a label and unit that were used before', async () => {
    await openRecord({readings: [{label: 'Base excess', unit: 'mmol/L'}]});
    await pressControl('Add a reading');

    await pressControl('Base excess', 'radio');
    await enterText('Result', '-2,5');
    await pressControl('Save');

    expect(
      screen.getByRole('button', {name: /^Base excess, -2.5 mmol\/L/}),
    ).toBeOnTheScreen();
  });

  test('is edited', async () => {
    const {store} = await openRecord({readings: [{value: 99}]});
    await pressControl(/^Glucose/);

    await enterText('Result', '104');
    await pressControl('Save');

    expect(Object.values(getMemberData(store).labReadings)).toMatchObject([
      {value: 104},
    ]);
  });

  test('is deleted after a confirmation', async () => {
    await openRecord({readings: [{}]});
    await pressControl(/^Glucose/);

    await pressControl('Delete reading');
    await pressControl('Yes, delete it');

    expect(
      screen.getByText(/^Copy a number from this record/),
    ).toBeOnTheScreen();
  });
});
