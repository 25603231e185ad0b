import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {claimSchema} from '../../features/family/claimSchema';
import {claimInvitation} from '../../features/family/linking';
import type {ScreenProps} from '../../shared/navigation/routes';
import {
  BackBar,
  Button,
  Card,
  FieldError,
  FormTextField,
  ListCard,
  RadioRow,
  Screen,
  ScreenTitle,
  SectionTitle,
} from '../../shared/ui';
import {useLinkMutation} from '../../widgets/family/linkHooks';

export const JoinFamilyScreen = ({
  navigation,
}: ScreenProps<'JoinFamily'>): ReactNode => {
  const {t} = useTranslation('family');
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(claimSchema),
    defaultValues: {code: ''},
  });
  const {field: isPatient, fieldState} = useController({
    control,
    name: 'isPatient',
  });
  // Home shows the claim until the owner answers it.
  const claim = useLinkMutation(claimInvitation, () =>
    navigation.popTo('Tabs', {screen: 'Home'}),
  );

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          <FieldError
            message={fieldState.error?.message ?? claim.errorMessage}
          />
          <Button
            label={t('join.submit')}
            isLoading={claim.isPending}
            onPress={handleSubmit(values => claim.mutate(values))}
          />
        </>
      }
    >
      <ScreenTitle title={t('join.title')} />
      <Card>
        <FormTextField
          control={control}
          name="code"
          label={t('invitation.codeLabel')}
          hint={t('join.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <SectionTitle title={t('join.whose')} />
      <ListCard>
        <RadioRow
          title={t('join.mine')}
          subtitle={t('join.mineHint')}
          isSelected={isPatient.value === true}
          onPress={() => isPatient.onChange(true)}
        />
        <RadioRow
          title={t('join.theirs')}
          subtitle={t('join.theirsHint')}
          isSelected={isPatient.value === false}
          onPress={() => isPatient.onChange(false)}
        />
      </ListCard>
    </Screen>
  );
};
