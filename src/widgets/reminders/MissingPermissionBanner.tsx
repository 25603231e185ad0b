import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionName} from '../../shared/services/ReminderScheduler';
import type {Tone} from '../../shared/theme';
import {ActionBanner} from '../../shared/ui';
import {missingPermissionIcons} from './permissionIcons';
import {usePermissionSettings} from './usePermissionSettings';

const PERMISSION_TONES: Record<PermissionName, Tone> = {
  notifications: 'danger',
  sound: 'warning',
  exactAlarms: 'warning',
  battery: 'accent',
  backgroundRefresh: 'accent',
};

type MissingPermissionBannerProps = {name: PermissionName};

export const MissingPermissionBanner = ({
  name,
}: MissingPermissionBannerProps): ReactNode => {
  const {t} = useTranslation('reminders');
  const openSettings = usePermissionSettings();
  return (
    <ActionBanner
      tone={PERMISSION_TONES[name]}
      icon={missingPermissionIcons[name]}
      title={t(`permission.${name}.missing`)}
      message={t(`permission.${name}.help`)}
      actionLabel={t(`permission.${name}.action`)}
      onAction={() => openSettings(name)}
    />
  );
};
