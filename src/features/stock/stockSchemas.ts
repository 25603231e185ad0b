import {object, string, type ObjectSchema} from 'yup';
import {i18n} from '../../shared/i18n';
import {addDays, type LocalDate} from '../../shared/time';
import {createQuantitySchema} from '../medicines/createQuantitySchema';
import {parseQuantity} from '../medicines/quantity';

const t = i18n.getFixedT(null, 'stock');

const MAX_REFILL_AGE_DAYS = 366;

export type RefillValues = {quantity: string; date: LocalDate | null};

export type StockCountValues = {quantity: string; refillThreshold: string};

export const createRefillSchema = (
  today: LocalDate,
): ObjectSchema<RefillValues> =>
  object({
    quantity: createQuantitySchema()
      .trim()
      .required(t('errors.refillRequired'))
      .test(
        'positive',
        t('errors.refillRequired'),
        text => parseQuantity(text) !== 0,
      ),
    date: string()
      .nullable()
      .defined()
      .test(
        'notFuture',
        t('errors.futureDate'),
        date => date !== null && date <= today,
      )
      .test(
        'recent',
        t('errors.oldDate'),
        date => date === null || date >= addDays(today, -MAX_REFILL_AGE_DAYS),
      ),
  });

/** The count is optional for a tracked stock, so that the threshold can change without one. */
export const createStockCountSchema = (
  isStockTracked: boolean,
): ObjectSchema<StockCountValues> =>
  object({
    quantity: isStockTracked
      ? createQuantitySchema()
      : createQuantitySchema().trim().required(t('errors.countRequired')),
    refillThreshold: createQuantitySchema()
      .trim()
      .required(t('errors.thresholdRequired')),
  });
