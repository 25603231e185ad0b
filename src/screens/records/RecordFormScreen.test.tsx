import {act, screen, waitFor, within} from '@testing-library/react-native';
import {createSyncedStore} from '../../../test/createSyncedStore';
import {getMemberData} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {createBytes, JPEG_BYTES} from '../../../test/factories/fileContents';
import {
  createRecordMutations,
  RECORD_ID,
} from '../../../test/factories/records';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
  renderStore,
} from '../../../test/renderApp';
import {
  listRecordPages,
  listRecords,
} from '../../features/records/recordQueries';

const fillNewRecord = async (
  selection = [{name: 'photo.jpg', bytes: JPEG_BYTES}],
) => {
  const app = await createSyncedStore();
  app.services.networkMonitor.setOnline(false);
  await renderStore(app.store);
  app.services.filePicker.selection = selection;
  await pressControl('Records', 'tab');
  await pressControl('Add a record');
  await pressControl('Choose photos');
  await pressControl('Lab report', 'radio');
  await enterText('Title', ' Blood test ');
  return app;
};

const openEditForm = async () => {
  const {store} = await renderApp({
    mutations: createRecordMutations({
      id: RECORD_ID,
      pages: [{id: 'a'}, {id: 'b'}],
    }),
  });
  await openRoute('RecordDetail', {memberId: MEMBER_ID, recordId: RECORD_ID});
  await pressControl('Edit');
  const listPageIds = () =>
    listRecordPages(getMemberData(store), RECORD_ID).map(page => page.id);
  return {listPageIds};
};

test('acceptance check 1: a first record with one photo appears in the list with its thumbnail', async () => {
  await renderApp();
  expect(screen.getByText('No records yet — add your first')).toBeOnTheScreen();
  await pressControl('Records', 'tab');
  await pressControl('Add a record');
  await pressControl('Take a photo');
  await pressControl('Take the photo');
  await pressControl('Done');
  await pressControl('Bill', 'radio');
  await enterText('Title', 'New glasses');

  await pressControl('Save');
  await pressControl('Back');

  const row = await screen.findByRole('button', {name: /^New glasses, Bill/});
  expect(
    within(row).getByTestId('page-thumbnail', {includeHiddenElements: true}),
  ).toHaveProp('source', {
    uri: expect.stringMatching(/^file:\/\/\/pages\/.+\.jpg$/),
  });
});

test('acceptance check 8: a photo saved offline is pending, then uploaded on reconnecting', async () => {
  const {services} = await fillNewRecord();
  await pressControl('Save');
  expect(await screen.findByText('Waiting to back up')).toBeOnTheScreen();

  await act(async () => services.networkMonitor.setOnline(true));

  expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  expect(services.pageTransfer.uploads).toMatchObject([{bytes: JPEG_BYTES}]);
});

test('saves every field trimmed', async () => {
  const {store} = await fillNewRecord();
  await pressControl('Yesterday', 'radio');
  await enterText('Doctor', 'Dr Rao ');
  await enterText('Hospital or clinic', ' City Lab');
  await enterText('Notes', 'Fasting\n');

  await pressControl('Save');

  expect(listRecords(getMemberData(store))).toMatchObject([
    {
      title: 'Blood test',
      type: 'lab_report',
      recordDate: '2027-01-31',
      doctorName: 'Dr Rao',
      facility: 'City Lab',
      notes: 'Fasting',
      source: 'manual',
    },
  ]);
});

test.each([
  {label: 'Title', text: '  ', message: 'Give this record a title.'},
  {
    label: 'Notes',
    text: 'n'.repeat(1001),
    message: 'Use 1000 characters or fewer. This has 1001.',
  },
])('blocks saving with "$message"', async ({label, text, message}) => {
  const {store} = await fillNewRecord();
  await enterText(label, text);

  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listRecords(getMemberData(store))).toEqual([]);
});

test('blocks saving with a date that does not exist', async () => {
  const {store} = await fillNewRecord();
  await pressControl(/Type a date/);
  await enterText('Date on the record: Day', '30');

  await pressControl('Save');

  expect(listRecords(getMemberData(store))).toEqual([]);
});

test('names a refused file and its cause', async () => {
  await fillNewRecord([{name: 'letter.docx', bytes: createBytes('PK')}]);

  expect(
    screen.getByText(/^“letter.docx” is not a PDF, JPG or PNG/),
  ).toBeOnTheScreen();
});

test('saves the same page on a second try after a failed write', async () => {
  const {services} = await fillNewRecord();
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Save');
  expect(screen.getByText(/^That was not saved/)).toBeOnTheScreen();

  await pressControl('Save');

  expect(
    screen.getByRole('button', {name: 'Page 1, Waiting to back up'}),
  ).toBeOnTheScreen();
});

test('deletes the added files when the form is left without saving', async () => {
  const {services} = await fillNewRecord();

  await pressControl('Back');
  await pressControl('Leave');

  await waitFor(() => expect(services.pageFileStorage.bytesByUri.size).toBe(0));
});

test('shows an edited title on the record', async () => {
  await openEditForm();

  await enterText('Title', 'Annual review');
  await pressControl('Save');

  expect(
    screen.getByRole('heading', {name: 'Annual review'}),
  ).toBeOnTheScreen();
});

test('moves a page', async () => {
  const {listPageIds} = await openEditForm();

  await pressControl('Move page 2 up');
  await pressControl('Save');

  expect(listPageIds()).toEqual(['b', 'a']);
});

test('removes a page after a confirmation', async () => {
  const {listPageIds} = await openEditForm();

  await pressControl('Remove page 1');
  await pressControl('Remove');
  await pressControl('Save');

  expect(listPageIds()).toEqual(['b']);
});
