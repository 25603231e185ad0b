import {array, lazy, object, type ObjectShape} from 'yup';
import {parseQuantity} from '../medicines/quantity';
import {
  getAmountPattern,
  isTaperStepOngoing,
  listAmountKeys,
  listDoseWeekdays,
} from './activeChoices';
import {
  applySchemaIf,
  createAmountSchema,
  createDayCountSchema,
  createPositiveAmountSchema,
} from './fieldSchemas';
import type {Amounts, DosageValues, TaperStepValues} from './formValues';

/** A weekday or taper step may leave out some of the dose times with a 0, but not all of them. */
const createAmountsSchema = (
  values: DosageValues,
  amounts: Amounts,
  isActive: boolean,
) => {
  const amountKeys = listAmountKeys(values);
  const allowsZero =
    getAmountPattern(values) !== 'constant' &&
    amountKeys.some(amountKey => parseQuantity(amounts[amountKey] ?? ''));
  const amountSchema = applySchemaIf(
    isActive,
    allowsZero ? createAmountSchema() : createPositiveAmountSchema(),
  );
  return object(
    Object.fromEntries(amountKeys.map(amountKey => [amountKey, amountSchema])),
  );
};

export const createAmountSchemas = (values: DosageValues): ObjectShape => {
  const amountPattern = getAmountPattern(values);

  const createWeekdaySchema = (amounts: Amounts) => {
    const weekday = values.weekdayAmounts.indexOf(amounts) + 1;
    return createAmountsSchema(
      values,
      amounts,
      amountPattern === 'byWeekday' &&
        listDoseWeekdays(values).includes(weekday),
    );
  };

  const createTaperStepSchema = (step: TaperStepValues) => {
    const isActive = amountPattern === 'taper';
    const stepIndex = values.taperSteps.indexOf(step);
    return object({
      amounts: createAmountsSchema(values, step.amounts, isActive),
      dayCount: applySchemaIf(
        isActive && !isTaperStepOngoing(values, stepIndex),
        createDayCountSchema(),
      ),
    });
  };

  return {
    amounts: createAmountsSchema(
      values,
      values.amounts,
      amountPattern === 'constant',
    ),
    weekdayAmounts: array(lazy(createWeekdaySchema)),
    taperSteps: array(lazy(createTaperStepSchema)),
  };
};
