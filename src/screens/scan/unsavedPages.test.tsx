import {act, screen} from '@testing-library/react-native';
import {getMemberData, startStore} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {PDF_BYTES} from '../../../test/factories/fileContents';
import {
  createRecordMutations,
  RECORD_ID,
} from '../../../test/factories/records';
import {
  openRoute,
  pressControl,
  renderApp,
  renderStore,
} from '../../../test/renderApp';
import {memberReplaced} from '../../features/entities/entitiesSlice';
import {deleteRecord} from '../../features/records/saveRecord';
import type {Services} from '../../shared/services/Services';
import {commitAction} from '../../shared/store/commitAction';

const scanFirstPage = async () => {
  const app = await renderApp();
  await openRoute('Scan', {memberId: MEMBER_ID});
  await pressControl('Take the photo');
  return app;
};

const attachFileToRecord = async () => {
  const app = await renderApp({
    mutations: createRecordMutations({id: RECORD_ID}),
  });
  app.services.filePicker.selection = [{name: 'scan.pdf', bytes: PDF_BYTES}];
  await openRoute('RecordForm', {memberId: MEMBER_ID, recordId: RECORD_ID});
  await pressControl(/^Attach a file/);
  return app;
};

const restartApp = async (services: Services) => {
  await act(async () => screen.unmount());
  const store = await startStore(services);
  await renderStore(store);
  return store;
};

test('saves a scan that a restart interrupted', async () => {
  const {services} = await scanFirstPage();
  await pressControl('Add page');
  await pressControl('Take the photo');
  const store = await restartApp(services);

  await pressControl('Finish saving');
  await pressControl('Done');

  expect(Object.keys(getMemberData(store).recordPages)).toHaveLength(2);
});

test('adds a page to its record after a restart interrupted the edit', async () => {
  const {services} = await attachFileToRecord();
  const store = await restartApp(services);

  await pressControl('Finish saving');
  await pressControl('Save');

  expect(Object.values(getMemberData(store).recordPages)).toMatchObject([
    {recordId: RECORD_ID},
  ]);
});

test.each([
  {outcome: 'saved', controls: ['Done']},
  {outcome: 'retaken', controls: ['Retake']},
  {outcome: 'discarded', controls: ['Close', 'Leave']},
])('does not offer a $outcome page after a restart', async ({controls}) => {
  const {services} = await scanFirstPage();
  for (const name of controls) {
    await pressControl(name);
  }

  await restartApp(services);

  expect(screen.queryByText('1 page is not saved')).toBeNull();
});

test('saves a scan to the copy that replaced its member during the scan', async () => {
  const {store} = await scanFirstPage();
  await act(() =>
    store.dispatch(
      commitAction(
        memberReplaced({memberId: MEMBER_ID, replacedByMemberId: 'copy'}),
      ),
    ),
  );
  await pressControl('Back');

  await pressControl('Finish saving');
  await pressControl('Done');

  expect(Object.keys(getMemberData(store, 'copy').recordPages)).toHaveLength(1);
});

test('moves a page to a new record when its record is deleted during the edit', async () => {
  const {store} = await attachFileToRecord();
  await act(() => store.dispatch(deleteRecord(MEMBER_ID, RECORD_ID)));
  await pressControl('Back');

  await pressControl('Finish saving');

  expect(screen.getByRole('heading', {name: 'Add a record'})).toBeOnTheScreen();
  expect(screen.getByText('Page 1')).toBeOnTheScreen();
});
