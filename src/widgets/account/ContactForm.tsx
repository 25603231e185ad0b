import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Contact} from '../../shared/navigation/accountRoutes';
import {
  BackBar,
  Button,
  Card,
  Screen,
  ScreenTitle,
  TextField,
} from '../../shared/ui';
import {channelIcons} from './channels';
import {useCodeRequest} from './useCodeRequest';

const INPUT_MODES = {email: 'email', phone: 'tel'} as const;

type ContactFormProps = {
  channel: Contact['channel'];
  /** Shown below the title. */
  note?: string;
  onCodeSent: (contact: Contact) => void;
};

/** The server validates and normalises the contact, so its rules exist once. */
export const ContactForm = ({
  channel,
  note,
  onCodeSent,
}: ContactFormProps): ReactNode => {
  const {t} = useTranslation('account');
  const [destination, setDestination] = useState('');
  const {sendCode, isSending, errorMessage} = useCodeRequest(onCodeSent);
  const submitContact = () => sendCode({channel, destination});

  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={channelIcons[channel]}
          label={t('contact.send')}
          isLoading={isSending}
          onPress={submitContact}
        />
      }
    >
      <ScreenTitle title={t(`contact.${channel}.title`)} subtitle={note} />
      <Card>
        <TextField
          autoFocus
          label={t(`contact.${channel}.label`)}
          hint={t(`contact.${channel}.hint`)}
          error={errorMessage}
          inputMode={INPUT_MODES[channel]}
          autoComplete={INPUT_MODES[channel]}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={destination}
          onChangeText={setDestination}
          onSubmitEditing={submitContact}
        />
      </Card>
    </Screen>
  );
};
