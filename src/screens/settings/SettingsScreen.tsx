import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectTextSize} from '../../features/account/accountSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  ListCard,
  ListRow,
  Screen,
  ScreenTitle,
  SectionTitle,
} from '../../shared/ui';
import {SignInSettingsCard} from '../../widgets/account/SignInSettingsCard';
import {ReminderSettingsRows} from '../../widgets/reminders/ReminderSettingsRows';
import {BackupStatusCard} from '../../widgets/sync/BackupStatusCard';

export const SettingsScreen = ({
  navigation,
}: ScreenProps<'Settings'>): ReactNode => {
  const {t} = useTranslation(['settings', 'summary']);
  const textSize = useAppSelector(selectTextSize);
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('title')} />
      <BackupStatusCard />

      <SectionTitle title={t('sections.reminders')} />
      <ReminderSettingsRows />

      <SectionTitle title={t('sections.app')} />
      <ListCard>
        <ListRow
          icon={ALargeSmall}
          iconColor="peach"
          title={t('textSize.title')}
          subtitle={t(`textSize.${textSize}`)}
          onPress={() => navigation.navigate('TextSize')}
        />
        <ListRow
          icon={Users}
          iconColor="mint"
          title={t('family')}
          onPress={() => navigation.navigate('Family')}
        />
        <ListRow
          icon={Info}
          iconColor="amber"
          title={t('disclaimer')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      </ListCard>

      <SectionTitle title={t('sections.signIn')} />
      <SignInSettingsCard />

      <SectionTitle title={t('sections.account')} />
      <ListCard>
        <ListRow
          icon={FileDown}
          iconColor="sky"
          title={t('summary:export.title')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon={LogOut}
          iconColor="amber"
          title={t('signOut.title')}
          onPress={() => navigation.navigate('SignOut')}
        />
        <ListRow
          icon={Trash}
          iconColor="rose"
          title={t('deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Screen>
  );
};
