import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addContact} from '../../features/session/accountActions';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppDispatch} from '../../shared/store/hooks';
import {useToast} from '../../shared/ui';
import {CodeForm} from '../../widgets/account/CodeForm';

export const AddContactCodeScreen = ({
  navigation,
  route,
}: ScreenProps<'AddContactCode'>): ReactNode => {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (
    <CodeForm
      contact={route.params}
      onSubmit={async verification => {
        await dispatch(addContact(verification));
        showToast({
          tone: 'success',
          message: t('contact.added', {destination: verification.destination}),
        });
        navigation.popTo('Settings');
      }}
    />
  );
};
