import {screen} from '@testing-library/react-native';
import {createEditableMedicine} from '../../../test/factories/medicineChanges';
import type {MedicineOptions} from '../../../test/factories/medicines';
import {enterText, pressControl, renderApp} from '../../../test/renderApp';

const REFILL_QUANTITY = 'How many tablets did you get?';
const COUNTED_QUANTITY = 'How many tablets are left?';

const openMedicinesTab = async (medicine: MedicineOptions) => {
  const app = await renderApp({
    now: '2027-02-01T07:00Z',
    mutations: createEditableMedicine(medicine),
  });
  await pressControl('Medicines', 'tab');
  return app;
};

const openRefill = async () => {
  const app = await openMedicinesTab({stockQty: 3});
  await pressControl('Refill Metformin 500 mg');
  return app;
};

const openStockCount = async (medicine: MedicineOptions) => {
  await openMedicinesTab(medicine);
  await pressControl(/^Metformin 500 mg, /);
  await pressControl(/^Count my stock/);
};

test('acceptance check 6: a refill of 30 raises a low stock of 3 to 33 and removes the badge', async () => {
  await openMedicinesTab({stockQty: 3, refillThreshold: 5});
  expect(screen.getByText('Low: 3 left')).toBeOnTheScreen();

  await pressControl('Refill Metformin 500 mg');
  await enterText(REFILL_QUANTITY, '30');
  await pressControl('Save');

  expect(
    await screen.findByText('33 left, enough for 33 days'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Low/)).toBeNull();
});

describe('Refill', () => {
  test('shows the new total before saving', async () => {
    await openRefill();
    await pressControl('28', 'radio');
    expect(screen.getByText('31 tablets')).toBeOnTheScreen();
  });

  test.each([
    ['1,000', /Write a thousand as 1000/],
    ['', /Enter how much you got/],
    ['0', /Enter how much you got/],
    ['1000000', /Enter 999999 or less/],
  ])('refuses the quantity %p with a message', async (text, expected) => {
    await openRefill();
    await enterText(REFILL_QUANTITY, text);
    await pressControl('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  test('refuses a date after today', async () => {
    await openRefill();
    await enterText(REFILL_QUANTITY, '30');
    await pressControl(/one day later/);
    await pressControl('Save');
    expect(
      await screen.findByText('Choose today or an earlier date.'),
    ).toBeOnTheScreen();
  });

  test('says that a date before the latest count changes nothing', async () => {
    await openRefill();
    await pressControl('Yesterday', 'radio');
    expect(
      screen.getByText(/^This will not change the total/),
    ).toBeOnTheScreen();
  });

  test('keeps the typed quantity when the write fails', async () => {
    const {services} = await openRefill();
    await enterText(REFILL_QUANTITY, '30');
    jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('storage is full'));
    await pressControl('Save');
    await screen.findByText(/^That was not saved/);
    expect(screen.getByLabelText(REFILL_QUANTITY)).toHaveDisplayValue('30');
  });
});

describe('Count my stock', () => {
  test.each([
    ['replaces a tracked quantity', {stockQty: 30}],
    ['starts tracking an untracked stock', {}],
  ])('%s', async (_name, medicine) => {
    await openStockCount(medicine);
    await enterText(COUNTED_QUANTITY, '12 1/2');
    await pressControl('Save');
    expect(await screen.findByText('12.5 tablets left')).toBeOnTheScreen();
  });

  test('changes the threshold without a new count', async () => {
    await openStockCount({stockQty: 10});
    await enterText('Remind me to refill', '14');
    await pressControl('Save');
    await screen.findByText('10 tablets left');
    expect(screen.getByText('Low')).toBeOnTheScreen();
  });

  test('stops tracking after a confirmation', async () => {
    await openStockCount({stockQty: 10});
    await pressControl('Stop keeping count');
    await pressControl('Yes, stop counting');
    await screen.findByRole('heading', {name: 'Stock'});
    expect(screen.queryByText('10 tablets left')).toBeNull();
  });

  test('adds the count to the stock history', async () => {
    await openStockCount({stockQty: 30});
    await enterText(COUNTED_QUANTITY, '12');
    await pressControl('Save');
    await pressControl('Stock history');
    expect(await screen.findByText('Counted 12')).toBeOnTheScreen();
  });
});
