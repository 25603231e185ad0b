import {mixed, object, string, type ObjectSchema} from 'yup';
import type {Member, MemberProfile} from '../../shared/api/types';
import {createTextSchema} from '../../shared/forms/createTextSchema';
import {pickChangedFields} from '../../shared/forms/pickChangedFields';
import {i18n} from '../../shared/i18n';
import type {AppThunk} from '../../shared/store/types';
import {userUpdated} from '../account/accountSlice';
import {mutationsQueued} from '../entities/entitiesSlice';
import {isOwnMember} from '../members/memberIdentity';
import {memberNameSchema} from '../members/memberNameSchema';

const MIN_BIRTH_YEAR = 1900;

export type MemberFormValues = {
  name: string;
  relation: Member['relation'];
  birthYear: string;
  allergies: string;
  conditions: string;
  emergencyContact: string;
  timeZone: string;
};

const isBirthYearValid = (text: string, currentYear: number): boolean =>
  text === '' ||
  (/^\d{4}$/.test(text) &&
    Number(text) >= MIN_BIRTH_YEAR &&
    Number(text) <= currentYear);

export const createMemberSchema = (
  currentYear: number,
): ObjectSchema<MemberFormValues> =>
  object({
    name: memberNameSchema,
    relation: mixed<Member['relation']>().required(
      i18n.t('family:form.relationRequired'),
    ),
    birthYear: string()
      .defined()
      .trim()
      .test({
        message: i18n.t('family:form.birthYearInvalid', {year: currentYear}),
        test: text => isBirthYearValid(text, currentYear),
      }),
    allergies: createTextSchema(500),
    conditions: createTextSchema(500),
    emergencyContact: createTextSchema(200),
    timeZone: string().required(),
  });

export const getMemberFormDefaults = (
  member: Member | undefined,
  deviceTimeZone: string,
): Partial<MemberFormValues> => ({
  name: member?.name ?? '',
  relation: member?.relation,
  birthYear: String(member?.birthYear ?? ''),
  allergies: member?.allergies ?? '',
  conditions: member?.conditions ?? '',
  emergencyContact: member?.emergencyContact ?? '',
  timeZone: member?.timeZone ?? deviceTimeZone,
});

export const convertToProfile = (values: MemberFormValues): MemberProfile => ({
  ...values,
  birthYear: values.birthYear ? Number(values.birthYear) : null,
  allergies: values.allergies || null,
  conditions: values.conditions || null,
  emergencyContact: values.emergencyContact || null,
});

/** `initialMember` is the member as it was when the form opened. */
export const updateMember =
  (initialMember: Member, profile: MemberProfile): AppThunk =>
  (_dispatch, _getState, {persistence}) =>
    persistence.commit(state => {
      const fields = pickChangedFields(profile, initialMember);
      if (Object.keys(fields).length === 0) {
        return [];
      }
      const update = mutationsQueued({
        memberId: initialMember.id,
        mutations: [{operation: 'update', entityType: 'member', fields}],
      });
      // Linked accounts see the user under displayName.
      return fields.name && isOwnMember(initialMember, state.account.user?.id)
        ? [update, userUpdated({displayName: fields.name})]
        : [update];
    });
