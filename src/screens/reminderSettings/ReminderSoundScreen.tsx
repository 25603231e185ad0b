import Bell from 'lucide-react-native/icons/bell';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {displayMessage} from '../../features/reminders/messageNotifications';
import {
  reminderSoundChanged,
  selectReminderSound,
} from '../../features/reminders/remindersSlice';
import {selectReminderPermissions} from '../../features/reminders/reminderStatusSlice';
import {
  REMINDER_SOUNDS,
  type ReminderSound,
} from '../../shared/services/ReminderScheduler';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {
  BackBar,
  ListCard,
  RadioRow,
  Screen,
  ScreenTitle,
  Text,
  useSaveAction,
} from '../../shared/ui';
import {MissingPermissionBanner} from '../../widgets/reminders/MissingPermissionBanner';

const SOUND_APPEARANCES = {
  chime: {icon: Sparkles, iconColor: 'violet'},
  bell: {icon: Bell, iconColor: 'amber'},
  marimba: {icon: Music, iconColor: 'mint'},
} as const;

const SOUND_PERMISSION_NAMES = ['notifications', 'sound'] as const;

export const ReminderSoundScreen = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const selectedSound = useAppSelector(selectReminderSound);
  const permissions = useAppSelector(selectReminderPermissions);
  const {runSave} = useSaveAction();
  const missingName = SOUND_PERMISSION_NAMES.find(
    name => permissions[name] === false,
  );

  // The preview is a notification, so it has the volume that a reminder will have.
  const selectSound = (sound: ReminderSound) =>
    runSave(async () => {
      await dispatch(commitAction(reminderSoundChanged(sound)));
      if (permissions.notifications) {
        await dispatch(displayMessage('soundPreview'));
      }
    });

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('settings.sound')} subtitle={t('sound.subtitle')} />
      {missingName && <MissingPermissionBanner name={missingName} />}
      <ListCard>
        {REMINDER_SOUNDS.map(sound => (
          <RadioRow
            key={sound}
            {...SOUND_APPEARANCES[sound]}
            title={t(`sound.${sound}`)}
            isSelected={sound === selectedSound}
            onPress={() => selectSound(sound)}
          />
        ))}
      </ListCard>
      <Text color="textSecondary" style={styles.hint}>
        {t('sound.hint')}
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({hint: {padding: spacing.tiny}});
