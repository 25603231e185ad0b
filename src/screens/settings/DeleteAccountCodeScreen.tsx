import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAccount} from '../../features/session/accountActions';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppDispatch} from '../../shared/store/hooks';
import {useToast} from '../../shared/ui';
import {CodeForm} from '../../widgets/account/CodeForm';

export const DeleteAccountCodeScreen = ({
  route,
}: ScreenProps<'DeleteAccountCode'>): ReactNode => {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return (
    <CodeForm
      title={t('deleteAccount.codeTitle')}
      contact={route.params}
      onSubmit={async verification => {
        await dispatch(deleteAccount(verification));
        showToast({tone: 'success', message: t('deleteAccount.done')});
      }}
    />
  );
};
