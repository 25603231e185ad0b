import {string, type StringSchema} from 'yup';
import {i18n} from '../i18n';

/** Trims the text, and refuses a longer one instead of truncating it. */
export const createTextSchema = (maxLength: number): StringSchema<string> =>
  string()
    .defined()
    .trim()
    .max(maxLength, ({value}) =>
      i18n.t('textTooLong', {maxLength, length: value.length}),
    );
