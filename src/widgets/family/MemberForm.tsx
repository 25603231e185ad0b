import {yupResolver} from '@hookform/resolvers/yup';
import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import type {MemberData} from '../../features/entities/memberData';
import {
  convertToProfile,
  createMemberSchema,
  getMemberFormDefaults,
  updateMember,
  type MemberFormValues,
} from '../../features/family/memberForm';
import {isDependentMember} from '../../features/family/memberLink';
import {addMember} from '../../features/members/addMember';
import {selectDeviceTimeZone, selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  Card,
  Field,
  FieldError,
  FormTextField,
  ListCard,
  PresetChips,
  Screen,
  ScreenTitle,
  SectionTitle,
  useSaveAndGoBack,
} from '../../shared/ui';
import {TimeZoneOption} from '../reminders/TimeZoneOption';
import {TimeZoneField} from './TimeZoneField';

const RELATIONS = ['parent', 'spouse', 'child', 'other'] as const;

/** Without `data`, the form adds a member. */
type MemberFormProps = {data?: MemberData};

export const MemberForm = ({data}: MemberFormProps): ReactNode => {
  const {t} = useTranslation(['family', 'common']);
  const userId = useAppSelector(selectUserId);
  const currentYear = new Date(useAppSelector(selectNow)).getUTCFullYear();
  const [initialMember] = useState(data?.member);

  const {control, formState, handleSubmit} = useForm<MemberFormValues>({
    resolver: yupResolver(createMemberSchema(currentYear)),
    defaultValues: getMemberFormDefaults(
      initialMember,
      useAppSelector(selectDeviceTimeZone),
    ),
  });
  const relation = useController({control, name: 'relation'});
  const {field: timeZone} = useController({control, name: 'timeZone'});
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(formState.isDirty);

  const saveMember = handleSubmit(values => {
    const profile = convertToProfile(values);
    return initialMember
      ? saveAndGoBack(updateMember(initialMember, profile), t('form.saved'))
      : saveAndGoBack(
          addMember(profile),
          t('form.added', {name: profile.name}),
        );
  });

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          <FieldError message={relation.fieldState.error?.message} />
          <Button
            icon={Check}
            label={t('common:actions.save')}
            isLoading={isSaving}
            onPress={saveMember}
          />
        </>
      }
    >
      <ScreenTitle
        overline={initialMember?.name}
        title={t(initialMember ? 'form.editTitle' : 'add')}
      />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
        />
        {(!initialMember || isDependentMember(initialMember, userId)) && (
          <Field label={t('fields.relation')}>
            <PresetChips
              presets={RELATIONS.map(value => ({
                value,
                label: t(`relation.${value}`),
              }))}
              value={relation.field.value}
              onChange={relation.field.onChange}
            />
          </Field>
        )}
      </Card>
      <ListCard>
        <TimeZoneField value={timeZone.value} onChange={timeZone.onChange} />
      </ListCard>
      {data &&
        timeZone.value !== data.member.timeZone &&
        [timeZone.value, data.member.timeZone].map(option => (
          <TimeZoneOption
            key={option}
            data={data}
            timeZone={option}
            isSelected={option === timeZone.value}
            onPress={() => timeZone.onChange(option)}
          />
        ))}
      <SectionTitle title={t('form.optional')} />
      <Card>
        <FormTextField
          control={control}
          name="birthYear"
          label={t('fields.birthYear')}
          inputMode="numeric"
        />
        <FormTextField
          multiline
          control={control}
          name="allergies"
          label={t('fields.allergies')}
        />
        <FormTextField
          multiline
          control={control}
          name="conditions"
          label={t('fields.conditions')}
        />
        <FormTextField
          multiline
          control={control}
          name="emergencyContact"
          label={t('fields.emergencyContact')}
          hint={t('form.emergencyContactHint')}
        />
      </Card>
    </Screen>
  );
};
