import fc from 'fast-check';
import {createEditFixture} from '../../../test/editMedicine';
import {createDosageValuesArbitrary} from '../../../test/factories/dosageArbitraries';
import {listDoseLines} from '../../../test/listDoseLines';
import {convertToDosage} from './convertToDosage';
import type {DosageValues} from './formValues';

const scheduledValues = createDosageValuesArbitrary('2027-02-01')
  .filter(values => values.frequency !== 'asNeeded')
  .map((values): DosageValues => ({
    ...values,
    endMode: 'none',
    isLastStepOngoing: true,
  }));

/** Takes the morning doses of 02-02, then replaces every dose time at noon. */
const editAtNoon = async (oldValues: DosageValues, newValues: DosageValues) => {
  const {store, takeDose, saveEdit} = await createEditFixture('02-02T12:00', {
    version: convertToDosage(oldValues),
  });
  for (const {timeOfDay} of convertToDosage(oldValues).schedules) {
    if (timeOfDay <= '12:00') {
      await takeDose('02-02', timeOfDay);
    }
  }
  const linesBefore = listDoseLines(store, '02-01', '02-02');
  await saveEdit({
    ...newValues,
    frequency: 'daily',
    isAmountByTime: false,
    doseTimes: newValues.doseTimes.map(({doseTimeId, timeOfDay}) => ({
      doseTimeId: `new-${doseTimeId}`,
      timeOfDay,
    })),
    changeDateChoice: 'today',
  });
  return {linesBefore, linesAfter: listDoseLines(store, '02-01', '02-02')};
};

test('no edit changes a dose that is taken or missed', async () => {
  const isSettled = (line: string) => /\((taken|missed)\)$/.test(line);
  await fc.assert(
    fc.asyncProperty(
      scheduledValues,
      scheduledValues,
      async (oldValues, newValues) => {
        const {linesBefore, linesAfter} = await editAtNoon(
          oldValues,
          newValues,
        );
        expect(linesAfter.filter(isSettled)).toEqual(
          linesBefore.filter(isSettled),
        );
      },
    ),
    {seed: 1, numRuns: 40},
  );
});

test('no edit gives its day more doses than either dosage has times', async () => {
  await fc.assert(
    fc.asyncProperty(
      scheduledValues,
      scheduledValues,
      async (oldValues, newValues) => {
        const {linesAfter} = await editAtNoon(oldValues, newValues);
        expect(
          linesAfter.filter(line => line.startsWith('02-02')).length,
        ).toBeLessThanOrEqual(
          Math.max(oldValues.doseTimes.length, newValues.doseTimes.length),
        );
      },
    ),
    {seed: 1, numRuns: 40},
  );
});
