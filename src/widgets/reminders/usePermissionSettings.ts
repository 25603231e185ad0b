import {useTranslation} from 'react-i18next';
import {openPermissionSettings} from '../../features/reminders/permissionRequests';
import type {PermissionName} from '../../shared/services/ReminderScheduler';
import {useServices} from '../../shared/services/Services';
import {useAppDispatch} from '../../shared/store/hooks';
import {useToast} from '../../shared/ui';

/** Returns a function that opens the phone's setting for a permission, and shows a failure. */
export const usePermissionSettings = (): ((name: PermissionName) => void) => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const showToast = useToast();
  return name =>
    dispatch(openPermissionSettings(name)).catch(error => {
      crashReporter.reportError(error);
      showToast({tone: 'danger', message: t('permission.openFailed')});
    });
};
