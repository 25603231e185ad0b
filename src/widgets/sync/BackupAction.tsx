import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {retryBackup, type BackupStatus} from '../../features/sync/backupStatus';
import {useAppDispatch} from '../../shared/store/hooks';
import {Button, useToast} from '../../shared/ui';

type BackupActionProps = {status: Exclude<BackupStatus, 'offline'>};

export const BackupAction = ({status}: BackupActionProps): ReactNode => {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isBackingUp, setIsBackingUp] = useState(false);

  const backUpChanges = async () => {
    setIsBackingUp(true);
    try {
      if ((await dispatch(retryBackup())) === 'backedUp') {
        showToast({tone: 'success', message: t('status.backedUp')});
      }
    } catch {
      showToast({tone: 'danger', message: t('status.failed')});
    } finally {
      setIsBackingUp(false);
    }
  };

  if (status === 'sessionExpired' || status === 'rejected') {
    const route = status === 'rejected' ? 'RejectedChanges' : 'SignInAgain';
    return (
      <Button
        variant="secondary"
        size="compact"
        label={t(`${status}.action`)}
        onPress={() => navigation.navigate(route)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      size="compact"
      label={t('status.backUpNow')}
      isLoading={isBackingUp}
      onPress={backUpChanges}
    />
  );
};
