import {string} from 'yup';
import {i18n} from '../../shared/i18n';

const MAX_NAME_LENGTH = 40;

export const memberNameSchema = string()
  .trim()
  .required(i18n.t('name.required', {ns: 'account'}))
  .max(
    MAX_NAME_LENGTH,
    i18n.t('name.tooLong', {ns: 'account', max: MAX_NAME_LENGTH}),
  );
