import {mixed, string, type Schema, type StringSchema} from 'yup';
import {i18n} from '../../shared/i18n';
import {createQuantitySchema} from '../medicines/createQuantitySchema';
import {parseQuantity} from '../medicines/quantity';

const t = i18n.getFixedT(null, 'medicineForm');

const MAX_DAY_COUNT = 366;

/** A field that the current choices hide accepts any value. */
export const applySchemaIf = (isActive: boolean, schema: Schema): Schema =>
  isActive ? schema : mixed().nullable();

export const createCountSchema = (max: number): StringSchema =>
  string().test('count', t('errors.count', {max}), (text = '') => {
    const count = parseQuantity(text) ?? 0;
    return Number.isInteger(count) && count >= 1 && count <= max;
  });

export const createDayCountSchema = (): StringSchema =>
  createCountSchema(MAX_DAY_COUNT);

/** Accepts 0. */
export const createAmountSchema = (): StringSchema<string> =>
  createQuantitySchema()
    .defined(t('errors.amountMissing'))
    .matches(/\S/, t('errors.amountMissing'));

export const createPositiveAmountSchema = (): StringSchema<string> =>
  createAmountSchema().test(
    'positive',
    t('errors.amountZero'),
    text => parseQuantity(text) !== 0,
  );
