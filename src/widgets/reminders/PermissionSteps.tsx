import {isEqual} from 'es-toolkit';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {requestNotificationPermission} from '../../features/reminders/permissionRequests';
import {selectExampleRequest} from '../../features/reminders/selectExampleRequest';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {Button, useSaveAction} from '../../shared/ui';
import {NotificationPreview} from './NotificationPreview';
import {missingPermissionIcons} from './permissionIcons';
import {SetupStep} from './SetupStep';
import {SystemSwitchPreview} from './SystemSwitchPreview';
import {usePermissionSettings} from './usePermissionSettings';

type PermissionPromptStepProps = {onPrompted: () => void; onSkip: () => void};

export const PermissionPromptStep = ({
  onPrompted,
  onSkip,
}: PermissionPromptStepProps): ReactNode => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const example = useAppSelector(
    state => selectExampleRequest(state, false),
    isEqual,
  );
  const {runSave, isSaving} = useSaveAction();

  const requestPermission = () =>
    runSave(async () => {
      await dispatch(requestNotificationPermission());
      onPrompted();
    });

  return (
    <SetupStep
      title={t('setup.prompt.title')}
      message={t('setup.prompt.message')}
      icon={BellRing}
      iconColor="amber"
      onSkip={onSkip}
      action={
        <Button
          label={t('setup.prompt.action')}
          isLoading={isSaving}
          onPress={requestPermission}
        />
      }
    >
      <NotificationPreview {...example} />
    </SetupStep>
  );
};

type PermissionSettingsStepProps = {
  name: 'notifications' | 'exactAlarms';
  onSkip: () => void;
};

export const PermissionSettingsStep = ({
  name,
  onSkip,
}: PermissionSettingsStepProps): ReactNode => {
  const {t} = useTranslation(['reminders', 'common']);
  const openSettings = usePermissionSettings();
  return (
    <SetupStep
      title={t(`setup.${name}.title`)}
      message={t(`setup.${name}.message`)}
      icon={missingPermissionIcons[name]}
      iconColor={name === 'notifications' ? 'rose' : 'mint'}
      onSkip={onSkip}
      action={
        <Button
          label={t('common:actions.openSettings')}
          onPress={() => openSettings(name)}
        />
      }
    >
      <SystemSwitchPreview label={t(`setup.${name}.switchLabel`)} />
    </SetupStep>
  );
};
