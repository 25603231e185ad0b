import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import Music from 'lucide-react-native/icons/music';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  medicineNamesShownChanged,
  selectAreMedicineNamesShown,
  selectReminderSound,
} from '../../features/reminders/remindersSlice';
import {selectScheduleStatus} from '../../features/reminders/reminderStatusSlice';
import {selectMissingEssentialPermission} from '../../features/reminders/selectors';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {ListCard, ListRow, SwitchRow, useSaveAction} from '../../shared/ui';

export const ReminderSettingsRows = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sound = useAppSelector(selectReminderSound);
  const areNamesShown = useAppSelector(selectAreMedicineNamesShown);
  const missingPermission = useAppSelector(selectMissingEssentialPermission);
  const schedule = useAppSelector(selectScheduleStatus);
  const needsAttention = missingPermission || schedule?.hasFailed;
  const {runSave} = useSaveAction();
  return (
    <ListCard>
      <ListRow
        icon={BellRing}
        iconColor={needsAttention ? 'amber' : 'sky'}
        title={t('check.title')}
        subtitle={needsAttention ? t('settings.checkNeeded') : undefined}
        onPress={() => navigation.navigate('ReminderCheck')}
      />
      <ListRow
        icon={Music}
        iconColor="violet"
        title={t('settings.sound')}
        subtitle={t(`sound.${sound}`)}
        onPress={() => navigation.navigate('ReminderSound')}
      />
      <SwitchRow
        icon={Eye}
        iconColor="mint"
        title={t('settings.names')}
        isOn={areNamesShown}
        onChange={isOn =>
          runSave(() => dispatch(commitAction(medicineNamesShownChanged(isOn))))
        }
      />
    </ListCard>
  );
};
