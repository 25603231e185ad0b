import {string, type StringSchema} from 'yup';
import {i18n} from '../../shared/i18n';
import {MAX_QUANTITY, parseQuantity} from '../medicines/quantity';
import {normalizeText} from './readValues';

const t = i18n.getFixedT(null, 'medicineForm');

const MAX_DAY_COUNT = 366;

/** Returns the message for `text`, or null when it is valid. */
export type TextRule = (text: string) => string | null;

/** A field that the current choices hide passes `isActive` false and accepts any text. */
export const createTextSchema = (
  findError: TextRule,
  isActive = true,
): StringSchema =>
  string().test((text, context) => {
    const message = isActive && findError(text ?? '');
    return message ? context.createError({message}) : true;
  });

export const createMaxLengthRule =
  (maxLength: number): TextRule =>
  text =>
    normalizeText(text).length > maxLength
      ? t('errors.tooLong', {maxLength})
      : null;

export const createCountRule =
  (max: number): TextRule =>
  text => {
    const count = parseQuantity(text) ?? 0;
    return Number.isInteger(count) && count >= 1 && count <= max
      ? null
      : t('errors.count', {max});
  };

export const findDayCountError = createCountRule(MAX_DAY_COUNT);

/** Accepts 0. */
export const findQuantityError: TextRule = text => {
  if (text.trim() === '') {
    return t('errors.amountMissing');
  }
  const quantity = parseQuantity(text);
  if (quantity === null) {
    return i18n.t('dosage:invalidQuantity');
  }
  return quantity > MAX_QUANTITY ? t('errors.amountTooLarge') : null;
};

export const findPositiveQuantityError: TextRule = text =>
  parseQuantity(text) === 0 ? t('errors.amountZero') : findQuantityError(text);
