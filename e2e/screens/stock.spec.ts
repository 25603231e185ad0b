import {createDemoHousehold} from '../../dev/demo/createDemoHousehold';
import {MEMBER_ID} from '../../test/factories/accounts';
import {
  createEditableMedicine,
  MEDICINE_ID,
} from '../../test/factories/medicineChanges';
import {test} from '../fixtures';

test('refill, count and history', async ({phone}) => {
  await phone.launchSeeded({members: createDemoHousehold()});
  await phone.pressControl('Medicines', 'tab');
  await phone.pressControl(/^Ramipril 5 mg, /);
  await phone.captureScreen('stock-low');
  await phone.pressControl(/^Count my stock/);
  await phone.captureScreen('stock-count');
  await phone.pressControl('Back');
  await phone.pressControl('Add a refill');
  await phone.enterText('How many capsules did you get?', '1,000');
  await phone.pressControl('Save for me');
  await phone.captureScreen('stock-refill-error');
  await phone.pressControl('30', 'radio');
  await phone.captureScreen('stock-refill');
  await phone.pressControl('Save for me');
  await phone.pressControl('Stock history');
  await phone.getText('Refill of 30').waitFor();
  await phone.captureScreen('stock-history');
});

test('a refill dated before the count', async ({phone}) => {
  await phone.launchSeeded({
    members: [{mutations: createEditableMedicine({stockQty: 0})}],
  });
  await phone.pressControl('Medicines', 'tab');
  await phone.captureScreen('stock-empty');
  await phone.pressControl('Refill Metformin 500 mg');
  await phone.pressControl('30', 'radio');
  await phone.pressControl('Yesterday', 'radio');
  await phone.captureScreen('stock-refill-before-count');
});

test('an untracked stock', async ({phone}) => {
  await phone.launchSeeded({members: [{mutations: createEditableMedicine()}]});
  await phone.openRoute('StockHistory', {
    memberId: MEMBER_ID,
    medicineId: MEDICINE_ID,
  });
  await phone.getControl('Count the stock').waitFor();
  await phone.captureScreen('stock-history-empty');
  await phone.pressControl('Count the stock');
  await phone.pressControl('Save');
  await phone.captureScreen('stock-first-count-error');
});
