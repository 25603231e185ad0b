import {screen, waitFor} from '@testing-library/react-native';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {openRoute, pressControl, renderApp} from '../../../test/renderApp';
import {selectUnsentChangeCount} from '../../features/sync/selectors';

const requestSignOutOffline = async () => {
  const app = await renderApp({mutations: createMedicineMutations()});
  await openRoute('SignOut');
  await pressControl('Sign out');
  return app;
};

test('enlarges the sample when Extra large is chosen', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Text size, Large');

  await pressControl('Extra large', 'radio');

  expect(screen.getByText('1 tablet, after food')).toHaveStyle({fontSize: 24});
});

describe('signing out with unsent changes', () => {
  test('counts them in a confirmation', async () => {
    await requestSignOutOffline();

    expect(
      await screen.findByText('2 changes would be lost'),
    ).toBeOnTheScreen();
  });

  test('keeps them when the confirmation is declined', async () => {
    const {store} = await requestSignOutOffline();

    await pressControl('Stay signed in');

    expect(selectUnsentChangeCount(store.getState())).toBe(2);
  });

  test('clears the storage when confirmed', async () => {
    const {services} = await requestSignOutOffline();

    await pressControl('Sign out anyway');

    await screen.findByText('Let’s get you signed in');
    expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  });

  test('cancels the reminders when confirmed', async () => {
    const {services} = await requestSignOutOffline();

    await pressControl('Sign out anyway');

    await waitFor(async () =>
      expect(await services.reminderScheduler.listPending()).toEqual([]),
    );
  });
});
