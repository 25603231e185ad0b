import {screen} from '@testing-library/react-native';
import {createRecordMutations} from '../../../test/factories/records';
import {
  enterText,
  openRoute,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type {TabRoutes} from '../../shared/navigation/routes';

const openRecords = async (params?: TabRoutes['Records']) => {
  await renderApp({
    mutations: [
      ...createRecordMutations({title: 'Eye clinic', doctorName: 'Dr Müller'}),
      ...createRecordMutations({title: 'Eye test', type: 'bill'}),
    ],
  });
  await openRoute('Tabs', {screen: 'Records', params});
};

const listVisibleTitles = () =>
  screen.queryAllByText(/^Eye /).map(element => element.props.children);

test('searches by doctor', async () => {
  await openRecords();

  await enterText('Search title or doctor', 'muller');

  expect(listVisibleTitles()).toEqual(['Eye clinic']);
});

test('filters by the type in the route', async () => {
  await openRecords({type: 'bill'});

  expect(listVisibleTitles()).toEqual(['Eye test']);
});

test('filters by the chosen type', async () => {
  await openRecords({type: 'bill'});

  await pressControl('Prescriptions', 'radio');

  expect(listVisibleTitles()).toEqual(['Eye clinic']);
});

test('leads from no results back to all records', async () => {
  await openRecords({type: 'bill'});
  await enterText('Search title or doctor', 'dentist');

  await pressControl('Show all records');

  expect(listVisibleTitles()).toHaveLength(2);
});
