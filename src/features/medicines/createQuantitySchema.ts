import {string, type StringSchema} from 'yup';
import {i18n} from '../../shared/i18n';
import {parseQuantity} from './quantity';

const t = i18n.getFixedT(null, 'dosage');

/** The server's limit for any quantity. */
const MAX_QUANTITY = 999_999;

/** Accepts 0 and blank text. */
export const createQuantitySchema = (): StringSchema<string> =>
  string()
    .defined()
    .test(
      'format',
      t('invalidQuantity'),
      text => text.trim() === '' || parseQuantity(text) !== null,
    )
    .test(
      'maximum',
      t('quantityTooLarge', {maximum: MAX_QUANTITY}),
      text => (parseQuantity(text) ?? 0) <= MAX_QUANTITY,
    );
