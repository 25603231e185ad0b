import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsSessionExpired} from '../../features/account/accountSlice';
import {selectRejectedChanges} from '../../features/sync/rejectedChanges';
import {useAppSelector} from '../../shared/store/hooks';
import {Banner, Button} from '../../shared/ui';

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
      <Banner
        tone="warning"
        icon={CloudAlert}
        title={t('sessionExpired.title')}
        message={t('sessionExpired.message')}
      >
        <Button
          variant="inverse"
          size="compact"
          label={t('sessionExpired.action')}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      </Banner>
    );
  }
  return (
    rejectedCount > 0 && (
      <Banner
        tone="warning"
        icon={CloudAlert}
        title={t('rejected.banner', {count: rejectedCount})}
      >
        <Button
          variant="inverse"
          size="compact"
          label={t('rejected.action')}
          onPress={() => navigation.navigate('RejectedChanges')}
        />
      </Banner>
    )
  );
};
