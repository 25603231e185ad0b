import fc from 'fast-check';
import {createMedicineStore} from '../../../test/createMedicineStore';
import {MEMBER_ID} from '../../../test/factories/accounts';
import {
  createOnceDaily,
  MEDICINE_ID,
} from '../../../test/factories/medicineChanges';
import {addRefill, saveStockCount} from './stockEntries';

const quantityArbitrary = fc
  .integer({min: 1, max: 3000})
  .map(thousandths => thousandths / 1000);

const stepArbitrary = fc.record({
  action: fc.constantFrom('take', 'take', 'skip', 'undo', 'refill', 'count'),
  date: fc.integer({min: 1, max: 9}).map(day => `2027-02-0${day}`),
  quantity: quantityArbitrary,
});

test('stock is never negative after any answers, refills and counts', async () => {
  const property = fc.asyncProperty(
    quantityArbitrary,
    quantityArbitrary,
    fc.array(stepArbitrary, {minLength: 5, maxLength: 25}),
    async (stockQty, doseQty, steps) => {
      const {store, answerDose, undoDose, getStock} = await createMedicineStore(
        {
          stockQty,
          version: {schedules: createOnceDaily('08:00', doseQty)},
        },
      );
      for (const {action, date, quantity} of steps) {
        const time = `${date}T08:00`;
        const entry = {medicineId: MEDICINE_ID, quantity};
        const actions = {
          take: () => answerDose(time, {status: 'taken'}),
          skip: () => answerDose(time, {status: 'skipped'}),
          undo: () => undoDose(time),
          refill: () => store.dispatch(addRefill(MEMBER_ID, {...entry, date})),
          count: () =>
            store.dispatch(
              saveStockCount(MEMBER_ID, {...entry, refillThreshold: 0}),
            ),
        };
        await actions[action]();
        expect(getStock()).toBeGreaterThanOrEqual(0);
      }
    },
  );
  await fc.assert(property, {seed: 20270201, numRuns: 60});
});
