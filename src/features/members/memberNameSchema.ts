import {createTextSchema} from '../../shared/forms/createTextSchema';
import {i18n} from '../../shared/i18n';

export const memberNameSchema = createTextSchema(40).required(
  i18n.t('account:name.required'),
);
