import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeSignInError} from '../../features/session/describeSignInError';
import {NetworkError} from '../../shared/api/errors';
import type {Schemas} from '../../shared/api/types';
import type {Contact} from '../../shared/navigation/accountRoutes';
import {
  BackBar,
  Button,
  FieldError,
  Screen,
  ScreenTitle,
  useToast,
} from '../../shared/ui';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {CodeKeypad} from './CodeKeypad';
import {useCodeRequest} from './useCodeRequest';

type CodeFormProps = {
  title?: string;
  contact: Contact;
  /** Called once all digits are entered. A rejection is shown below them. */
  onSubmit: (verification: Schemas['CodeVerification']) => Promise<void>;
};

export const CodeForm = ({
  title,
  contact,
  onSubmit,
}: CodeFormProps): ReactNode => {
  const {t} = useTranslation(['account', 'common']);
  const showToast = useToast();
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      onSubmit({...contact, code: enteredCode}),
    onError: error => {
      // A code that never reached the server is kept for the retry.
      if (!(error instanceof NetworkError)) {
        setCode('');
      }
    },
  });

  const resend = useCodeRequest(() => {
    verification.reset();
    setCode('');
    showToast({tone: 'success', message: t('code.resent')});
  });

  const changeCode = (text: string) => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verification.isPending || digits === code) {
      return;
    }
    resend.clearError();
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      verification.mutate(digits);
    }
  };

  const verificationError = verification.isError
    ? describeSignInError(verification.error, contact.channel)
    : undefined;
  const canRetry = verification.isError && code.length === CODE_LENGTH;

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle
        title={title ?? t('code.title')}
        subtitle={t('code.sentTo', {destination: contact.destination})}
      />
      <CodeInput code={code} onChange={changeCode} />
      <FieldError message={resend.errorMessage ?? verificationError} />
      {canRetry ? (
        <Button
          label={t('common:actions.retry')}
          onPress={() => verification.mutate(code)}
        />
      ) : (
        <Button
          variant="text"
          size="compact"
          label={t(verification.isPending ? 'code.checking' : 'code.resend')}
          isLoading={verification.isPending || resend.isSending}
          onPress={() => resend.sendCode(contact)}
        />
      )}
      <CodeKeypad
        onDigit={digit => changeCode(code + digit)}
        onDelete={() => changeCode(code.slice(0, -1))}
      />
    </Screen>
  );
};
