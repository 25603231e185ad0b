import {screen} from '@testing-library/react-native';
import {
  addMemberRoutes,
  createPushHandler,
  createSyncedStore,
  PUSH_ROUTE,
} from '../../../test/createSyncedStore';
import {createMember, MEMBER_ID} from '../../../test/factories/accounts';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {
  openRoute,
  pressControl,
  renderApp,
  renderStore,
} from '../../../test/renderApp';
import {commitMutations} from '../../features/entities/commitMutations';
import {memberCreated} from '../../features/entities/entitiesSlice';
import {NetworkError} from '../../shared/api/errors';
import {commitAction} from '../../shared/store/commitAction';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

test('shares the archive of the chosen person', async () => {
  const {store, services, transport} = await createSyncedStore();
  const member = createMember({
    id: '33333333-3333-4333-8333-333333333333',
    name: 'Dad',
    relation: 'parent',
  });
  addMemberRoutes(transport, member);
  await store.dispatch(commitAction(memberCreated({member, profile: member})));
  await renderStore(store);
  await openRoute('Settings');

  await pressControl('Export my data');
  await pressControl('Dad', 'radio');
  await pressControl('Export');

  await screen.findByText('Your file was made');
  expect(services.fileSharer.sharedDownloads).toEqual([
    {
      url: `https://api.invalid/members/${member.id}/export`,
      name: 'Dosefolio Dad 2027-02-01.zip',
      mimeType: 'application/zip',
    },
  ]);
});

test('exports an incomplete backup only after the user agrees', async () => {
  const {store, services, transport} = await createSyncedStore();
  transport.handlers[PUSH_ROUTE] = createPushHandler('invalid');
  await store.dispatch(
    commitMutations(MEMBER_ID, () => createMedicineMutations()),
  );
  await renderStore(store);
  await openRoute('ExportData');

  await pressControl('Export');
  await screen.findByText('Some things are not backed up');
  expect(services.fileSharer.sharedDownloads).toEqual([]);

  await pressControl('Export without them');
  expect(services.fileSharer.sharedDownloads).toHaveLength(1);
});

test('retries a download that failed', async () => {
  const {store, services} = await createSyncedStore();
  jest
    .spyOn(services.fileSharer, 'shareDownload')
    .mockRejectedValueOnce(new NetworkError());
  await renderStore(store);
  await openRoute('ExportData');
  await pressControl('Export');

  await pressControl('Try again');

  expect(await screen.findByText('Your file was made')).toBeOnTheScreen();
});

test('explains that an export needs a connection', async () => {
  await renderApp();

  await openRoute('ExportData');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
});
