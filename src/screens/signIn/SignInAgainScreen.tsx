import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUser} from '../../features/account/accountSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  FieldError,
  ListCard,
  ListRow,
  RadioRow,
  Screen,
} from '../../shared/ui';
import {CHANNELS, channelIcons} from '../../widgets/account/channels';
import {useCodeRequest} from '../../widgets/account/useCodeRequest';

export const SignInAgainScreen = ({
  navigation,
}: ScreenProps<'SignInAgain'>): ReactNode => {
  const {t} = useTranslation(['account', 'common']);
  const user = useAppSelector(selectUser);
  const contacts = CHANNELS.flatMap(channel => {
    const destination = user?.[channel];
    return destination ? [{channel, destination}] : [];
  });
  const [selectedContact, setSelectedContact] = useState(contacts[0]);
  const {sendCode, isSending, errorMessage} = useCodeRequest(contact =>
    navigation.navigate('SignInCode', contact),
  );

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          <FieldError message={errorMessage} />
          {selectedContact && (
            <Button
              icon={channelIcons[selectedContact.channel]}
              label={t('contact.send')}
              isLoading={isSending}
              onPress={() => sendCode(selectedContact)}
            />
          )}
          <Button
            variant="neutral"
            size="compact"
            label={t('common:actions.notNow')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon={KeyRound}
        color="violet"
        title={t('signInAgain.title')}
        message={t('signInAgain.message')}
      />
      <ListCard>
        {contacts.map(contact => (
          <RadioRow
            key={contact.channel}
            title={t(`signInAgain.${contact.channel}`)}
            subtitle={contact.destination}
            isSelected={contact.channel === selectedContact?.channel}
            onPress={() => setSelectedContact(contact)}
          />
        ))}
      </ListCard>
      <ListCard>
        {contacts.map(({channel}) => (
          <ListRow
            key={channel}
            icon={Pencil}
            iconColor="violet"
            title={t(`signInAgain.changed.${channel}`)}
            onPress={() => navigation.navigate('SignInContact', {channel})}
          />
        ))}
      </ListCard>
    </Screen>
  );
};
