import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUser} from '../../features/account/accountSlice';
import {selectMembers} from '../../features/members/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Banner,
  Button,
  Card,
  FieldError,
  Screen,
  ScreenTitle,
  Text,
} from '../../shared/ui';
import {useCodeRequest} from '../../widgets/account/useCodeRequest';

export const DeleteAccountScreen = ({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode => {
  const {t} = useTranslation('settings');
  const user = useAppSelector(selectUser);
  const hasLinkedMember = useAppSelector(selectMembers).some(
    member => member.link,
  );
  const {sendCode, isSending, errorMessage} = useCodeRequest(contact =>
    navigation.navigate('DeleteAccountCode', contact),
  );
  const channel = user?.email ? 'email' : 'phone';
  const destination = user?.[channel] ?? '';

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            variant="danger"
            label={t('deleteAccount.sendCode')}
            isLoading={isSending}
            onPress={() => sendCode({channel, destination})}
          />
        </>
      }
    >
      <ScreenTitle title={t('deleteAccount.title')} />
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('deleteAccount.warningTitle')}
        message={t('deleteAccount.warningMessage')}
      />
      {hasLinkedMember && (
        <Banner
          tone="accent"
          icon={Users}
          title={t('deleteAccount.linkedTitle')}
          message={t('deleteAccount.linkedMessage')}
        />
      )}
      <Card>
        <Text>{t('deleteAccount.codeHint', {destination})}</Text>
      </Card>
    </Screen>
  );
};
