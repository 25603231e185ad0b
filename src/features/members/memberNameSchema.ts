import {createTextSchema} from '../../shared/forms/createTextSchema';
import {i18n} from '../../shared/i18n';

export const MAX_MEMBER_NAME_LENGTH = 40;

export const memberNameSchema = createTextSchema(
  MAX_MEMBER_NAME_LENGTH,
).required(i18n.t('account:name.required'));
