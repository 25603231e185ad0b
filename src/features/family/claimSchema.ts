import {boolean, object, string} from 'yup';
import {i18n} from '../../shared/i18n';

const FAMILY_CODE_LENGTH = 8;

export const claimSchema = object({
  code: string()
    .defined()
    .transform((text: string) => text.normalize('NFKC').replace(/[^a-z]/gi, ''))
    .length(FAMILY_CODE_LENGTH, i18n.t('family:join.codeInvalid')),
  isPatient: boolean().required(i18n.t('family:join.whoseRequired')),
});
