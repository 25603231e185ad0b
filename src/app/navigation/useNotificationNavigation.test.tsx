import {act, screen} from '@testing-library/react-native';
import {createReminderDriver} from '../../../test/createReminderDriver';
import {createMedicineAt} from '../../../test/factories/answers';
import {pressControl, renderStore} from '../../../test/renderApp';

test('a tapped notification closes an open confirmation', async () => {
  const driver = await createReminderDriver({
    mutations: createMedicineAt('20:00'),
  });
  await renderStore(driver.store);
  await pressControl('Taken');
  await screen.findByText('This is not due yet');
  await act(() => driver.deliverAt('2027-02-01T20:00Z'));

  await act(() => driver.pressNotification());

  expect(screen.queryByText('This is not due yet')).toBeNull();
});
