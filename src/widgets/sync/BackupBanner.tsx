import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsSessionExpired} from '../../features/account/accountSlice';
import {selectRejectedChanges} from '../../features/sync/rejectedChanges';
import {useAppSelector} from '../../shared/store/hooks';
import {ActionBanner} from '../../shared/ui';

/** Appears only when backup needs the user to act. */
export const BackupBanner = (): ReactNode => {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const rejectedCount = useAppSelector(
    state => selectRejectedChanges(state).length,
  );

  if (isSessionExpired) {
    return (
      <ActionBanner
        tone="warning"
        icon={CloudAlert}
        title={t('sessionExpired.title')}
        message={t('sessionExpired.message')}
        actionLabel={t('sessionExpired.action')}
        onAction={() => navigation.navigate('SignInAgain')}
      />
    );
  }
  return (
    rejectedCount > 0 && (
      <ActionBanner
        tone="warning"
        icon={CloudAlert}
        title={t('rejected.banner', {count: rejectedCount})}
        actionLabel={t('rejected.action')}
        onAction={() => navigation.navigate('RejectedChanges')}
      />
    )
  );
};
