import {usePreventRemove} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  sendUnsentChanges,
  signOut,
} from '../../features/session/accountActions';
import {useAppDispatch} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  Screen,
  ScreenTitle,
  useConfirmation,
  useSaveAction,
} from '../../shared/ui';
import {BackupStatusCard} from '../../widgets/sync/BackupStatusCard';

export const SignOutScreen = (): ReactNode => {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const {runSave, isSaving} = useSaveAction();
  // A change made on another screen after the count would be discarded unconfirmed.
  usePreventRemove(isSaving, noop);

  const confirmDiscard = (count: number) =>
    requestConfirmation({
      title: t('signOut.unsentTitle', {count}),
      message: t('signOut.unsentMessage'),
      confirmLabel: t('signOut.discard'),
      cancelLabel: t('signOut.stay'),
      isDestructive: true,
    });

  const sendChangesAndSignOut = async () => {
    const unsentCount = await dispatch(sendUnsentChanges());
    if (unsentCount === 0 || (await confirmDiscard(unsentCount))) {
      await dispatch(signOut());
    }
  };

  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          variant="danger"
          icon={LogOut}
          label={t('signOut.title')}
          isLoading={isSaving}
          onPress={() => runSave(sendChangesAndSignOut)}
        />
      }
    >
      <ScreenTitle title={t('signOut.title')} />
      <EmptyState
        icon={BellOff}
        color="amber"
        title={t('signOut.warningTitle')}
        message={t('signOut.warningMessage')}
      />
      <BackupStatusCard />
    </Screen>
  );
};
