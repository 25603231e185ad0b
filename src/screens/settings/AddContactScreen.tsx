import type {ReactNode} from 'react';
import type {ScreenProps} from '../../shared/navigation/routes';
import {ContactForm} from '../../widgets/account/ContactForm';

export const AddContactScreen = ({
  navigation,
  route,
}: ScreenProps<'AddContact'>): ReactNode => (
  <ContactForm
    channel={route.params.channel}
    onCodeSent={contact => navigation.navigate('AddContactCode', contact)}
  />
);
