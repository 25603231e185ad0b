import {screen} from '@testing-library/react-native';
import {getStockQuantity} from '../../../test/doseQueries';
import {appendAnswers} from '../../../test/factories/answers';
import {createMedicineMutations} from '../../../test/factories/medicines';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {openRoute, pressControl, renderApp} from '../../../test/renderApp';

test('recording the one missed dose of 7 raises adherence from 86% to 100% and deducts it once', async () => {
  const mutations = appendAnswers(
    createMedicineMutations({id: 'metformin', stockQty: 30}),
    [1, 2, 3, 4, 5, 6].map(day => `2027-02-0${day}T08:00`),
  );
  const {store} = await renderApp({now: '2027-02-07T12:00Z', mutations});
  await openRoute('Tabs', {screen: 'Reminders', params: {tab: 'history'}});
  expect(screen.getByText('86%')).toBeOnTheScreen();

  await pressControl('I did take it: at 8:00 AM');
  await pressControl('Save');

  expect(await screen.findByText('100%')).toBeOnTheScreen();
  expect(getStockQuantity(store, 'metformin')).toBe(23);
});

test('a phone in New York shows a London dose once, with both times', async () => {
  const services = createFakeServices();
  services.deviceLocale.timeZone = 'America/New_York';
  await renderApp({services, mutations: createMedicineMutations()});

  await pressControl('Reminders', 'tab');

  expect(
    screen.getByRole('button', {name: /^8:00 AM London \(3:00 AM your time\)/}),
  ).toHaveTextContent(/London \(3:00 AM your time\)/);
});
