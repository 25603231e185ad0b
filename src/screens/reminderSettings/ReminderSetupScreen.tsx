import {useState, type ReactNode} from 'react';
import {selectReminderPermissions} from '../../features/reminders/reminderStatusSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {MedicineNamesStep} from '../../widgets/reminders/MedicineNamesStep';
import {
  PermissionPromptStep,
  PermissionSettingsStep,
} from '../../widgets/reminders/PermissionSteps';

const SETTINGS_STEP_NAMES = ['notifications', 'exactAlarms'] as const;

/** A settings step ends by itself when the user returns with the permission granted. */
export const ReminderSetupScreen = ({
  navigation,
}: ScreenProps<'ReminderSetup'>): ReactNode => {
  const permissions = useAppSelector(selectReminderPermissions);
  const [hasPrompted, setHasPrompted] = useState(false);
  const [areSettingsSkipped, setAreSettingsSkipped] = useState(false);

  if (!hasPrompted) {
    return (
      <PermissionPromptStep
        onPrompted={() => setHasPrompted(true)}
        onSkip={navigation.goBack}
      />
    );
  }
  const missingName = SETTINGS_STEP_NAMES.find(
    name => permissions[name] === false,
  );
  return missingName && !areSettingsSkipped ? (
    <PermissionSettingsStep
      name={missingName}
      onSkip={() => setAreSettingsSkipped(true)}
    />
  ) : (
    <MedicineNamesStep />
  );
};
