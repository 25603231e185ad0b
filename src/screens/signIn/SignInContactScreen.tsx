import type {ReactNode} from 'react';
import type {ScreenProps} from '../../shared/navigation/routes';
import {ContactForm} from '../../widgets/account/ContactForm';

export const SignInContactScreen = ({
  navigation,
  route,
}: ScreenProps<'SignInContact'>): ReactNode => (
  <ContactForm
    channel={route.params.channel}
    onCodeSent={contact => navigation.navigate('SignInCode', contact)}
  />
);
