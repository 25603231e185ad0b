import {screen} from '@testing-library/react-native';
import {
  createPushHandler,
  createSyncedStore,
  PUSH_ROUTE,
} from '../../../test/createSyncedStore';
import {getMemberData} from '../../../test/createTestStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {createRecordMutations} from '../../../test/factories/records';
import {openRoute, pressControl, renderStore} from '../../../test/renderApp';
import {navigationRef} from '../../app/navigation/RootStack';
import {sessionExpired} from '../../features/account/accountSlice';
import {commitMutations} from '../../features/entities/commitMutations';
import {requestSync} from '../../features/sync/syncNow';
import {commitAction} from '../../shared/store/commitAction';

const failPush = () => Promise.reject(new Error('no response'));

/** `handlePush` answers the push of a new record. */
const renderUnsentRecord = async (
  handlePush: (request: Request) => Promise<Response>,
) => {
  const {store, transport} = await createSyncedStore();
  transport.handlers[PUSH_ROUTE] = handlePush;
  await store.dispatch(
    commitMutations(MEMBER_ID, () =>
      createRecordMutations({notes: 'Bring the meter'}),
    ),
  );
  await store.dispatch(requestSync());
  await renderStore(store);
  const acceptPushes = () => {
    transport.handlers[PUSH_ROUTE] = createPushHandler();
  };
  return {store, acceptPushes};
};

test('Settings counts the changes that a failing backup has not sent', async () => {
  await renderUnsentRecord(failPush);

  await openRoute('Settings');

  expect(screen.getByText('1 change is only on this phone')).toBeOnTheScreen();
});

test('"Back up now" says when it fails', async () => {
  await renderUnsentRecord(failPush);
  await openRoute('Settings');

  await pressControl('Back up now');

  expect(await screen.findByText(/^Backup did not work/)).toBeOnTheScreen();
});

test('"Back up now" confirms once everything is sent', async () => {
  const {acceptPushes} = await renderUnsentRecord(failPush);
  await openRoute('Settings');
  acceptPushes();

  await pressControl('Back up now');

  expect(
    await screen.findByRole('alert', {name: 'Everything is backed up'}),
  ).toBeOnTheScreen();
});

test('Home leads to the sign-in screen when the session has expired', async () => {
  const {store} = await createSyncedStore();
  await store.dispatch(commitAction(sessionExpired()));
  await renderStore(store);

  await pressControl('Backup has stopped. Sign in again');

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignInAgain');
});

test('a rejected record shows the reason beside what was entered', async () => {
  await renderUnsentRecord(createPushHandler('limit_exceeded'));

  await pressControl(/See why$/);

  expect(
    screen.getByText('Your backup has no room for this.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Bring the meter')).toBeOnTheScreen();
});

test('"Try again" sends a rejected record', async () => {
  const {acceptPushes} = await renderUnsentRecord(
    createPushHandler('limit_exceeded'),
  );
  await pressControl(/See why$/);
  acceptPushes();

  await pressControl('Try again: Diabetes review');

  expect(await screen.findByText('It is backed up now')).toBeOnTheScreen();
});

test('"Discard" removes a rejected record after a confirmation', async () => {
  const {store} = await renderUnsentRecord(createPushHandler('invalid'));
  await pressControl(/See why$/);

  await pressControl('Discard: Diabetes review');
  await pressControl('Yes, discard it');

  await screen.findByText('Nothing needs your attention');
  expect(getMemberData(store).records).toEqual({});
});
