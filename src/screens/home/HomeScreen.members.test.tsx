import {screen} from '@testing-library/react-native';
import {createMedicineAt} from '../../../test/factories/answers';
import {pressControl, renderApp} from '../../../test/renderApp';
import type {Member} from '../../shared/api/types';

const renderWithDueParent = (member: Partial<Member> = {}) =>
  renderApp({
    now: '2027-02-01T08:02Z',
    members: [
      {mutations: createMedicineAt('20:00')},
      {
        member: {id: 'parent-id', name: 'Dad', relation: 'parent', ...member},
        mutations: createMedicineAt('08:00'),
      },
    ],
  });

test('opens the due dose of a member who is not selected', async () => {
  await renderWithDueParent();

  await pressControl('See what is due');

  expect(screen.getByText('Dad’s morning medicine')).toBeOnTheScreen();
});

test('stops announcing another member’s dose once it is answered', async () => {
  await renderWithDueParent();
  await pressControl('See what is due');

  await pressControl('Taken');
  await pressControl('Done');

  expect(screen.queryByText('1 medicine is due for Dad')).toBeNull();
});

test('names the person on another member’s dose card', async () => {
  await renderWithDueParent();

  await pressControl('Dad', 'radio');

  expect(screen.getByText('For Dad')).toBeOnTheScreen();
});

test('says that changes no longer reach an unlinked member’s phone', async () => {
  await renderWithDueParent({linkStatus: 'unlinked'});

  await pressControl('Dad', 'radio');

  expect(screen.getByText('No longer shared')).toBeOnTheScreen();
});
