import {render, screen} from '@testing-library/react-native';
import {createTestStore, createUnloadedStore} from '../../test/createTestStore';
import {pressControl, renderApp} from '../../test/renderApp';
import {App} from './App';

test('opens a tab from the tab bar', async () => {
  await renderApp();

  await pressControl('Medicines', 'tab');

  expect(screen.getByRole('heading', {name: 'Medicines'})).toBeOnTheScreen();
});

test('opens the stored account on retry after a failed storage read', async () => {
  const {services} = await createTestStore();
  jest
    .spyOn(services.keyValueStorage, 'getMany')
    .mockRejectedValueOnce(new Error('read failed'));
  render(<App store={createUnloadedStore(services)} />);

  await pressControl('Try again');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});
