import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import Smile from 'lucide-react-native/icons/smile';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {memberNameSchema} from '../../features/members/memberNameSchema';
import {signOut} from '../../features/session/accountActions';
import {createOwnMember} from '../../features/session/onboarding';
import {useAppDispatch} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {
  Button,
  Card,
  FormTextField,
  Illustration,
  ListCard,
  ListRow,
  Screen,
  ScreenTitle,
  useSaveAction,
} from '../../shared/ui';

const resolver = yupResolver(object({name: memberNameSchema}));

export const OwnNameScreen = (): ReactNode => {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {runSave} = useSaveAction();
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {name: ''},
  });

  const saveName = handleSubmit(({name}) =>
    runSave(() => dispatch(createOwnMember(name))),
  );

  // The owner of a family code approves its claimant by name, so the name comes first.
  const saveNameAndJoinFamily = handleSubmit(({name}) =>
    runSave(async () => {
      await dispatch(createOwnMember(name));
      navigation.navigate('JoinFamily');
    }),
  );

  return (
    <Screen footer={<Button label={t('name.continue')} onPress={saveName} />}>
      <View style={styles.illustration}>
        <Illustration icon={Smile} color="violet" />
      </View>
      <ScreenTitle title={t('name.title')} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('name.label')}
          hint={t('name.hint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </Card>
      <Button
        variant="secondary"
        icon={Users}
        label={t('name.familyCode')}
        onPress={saveNameAndJoinFamily}
      />
      <ListCard>
        <ListRow
          title={t('name.otherAccount')}
          subtitle={t('name.otherAccountHint')}
          onPress={() => runSave(() => dispatch(signOut()))}
        />
      </ListCard>
    </Screen>
  );
};

const styles = StyleSheet.create({illustration: {paddingTop: spacing.section}});
