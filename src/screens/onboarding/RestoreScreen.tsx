import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {requestSync} from '../../features/sync/syncNow';
import {
  selectCanSync,
  selectHasSyncFailed,
  selectIsSyncing,
  selectRestoreProgress,
} from '../../features/sync/selectors';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  Button,
  EmptyState,
  layoutStyles,
  ProgressBar,
  Screen,
  Text,
} from '../../shared/ui';
import {BackupBanner} from '../../widgets/sync/BackupBanner';

export const RestoreScreen = (): ReactNode => {
  const {t} = useTranslation(['account', 'common', 'settings']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const fraction = useAppSelector(selectRestoreProgress);
  const isSyncing = useAppSelector(selectIsSyncing);
  const isInterrupted = useAppSelector(
    state => selectHasSyncFailed(state) || !selectCanSync(state),
  );

  return (
    <Screen>
      <View style={[layoutStyles.centered, layoutStyles.stack]}>
        <BackupBanner />
        {isInterrupted ? (
          <EmptyState
            icon={CloudOff}
            color="amber"
            title={t('restore.failedTitle')}
            message={t('restore.failedMessage')}
          >
            <Button
              label={t('common:actions.retry')}
              isLoading={isSyncing}
              onPress={() => dispatch(requestSync())}
            />
            <Button
              variant="neutral"
              label={t('settings:signOut.title')}
              onPress={() => navigation.navigate('SignOut')}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon={CloudDownload}
            color="sky"
            title={t('restore.title')}
            message={t('restore.message')}
          >
            <ProgressBar fraction={fraction} />
            <Text aria-live="polite" variant="bodyStrong" align="center">
              {t('restore.progress', {percent: Math.floor(fraction * 100)})}
            </Text>
          </EmptyState>
        )}
      </View>
    </Screen>
  );
};
