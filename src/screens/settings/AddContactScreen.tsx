import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUser} from '../../features/account/accountSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {ContactForm} from '../../widgets/account/ContactForm';

export const AddContactScreen = ({
  navigation,
  route,
}: ScreenProps<'AddContact'>): ReactNode => {
  const {t} = useTranslation('settings');
  const {channel} = route.params;
  const destination = useAppSelector(selectUser)?.[channel];
  return (
    <ContactForm
      channel={channel}
      note={destination ? t('contact.replaces', {destination}) : undefined}
      onCodeSent={contact => navigation.navigate('AddContactCode', contact)}
    />
  );
};
