import {useNavigation} from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsSessionExpired} from '../../features/account/accountSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, EmptyState} from '../../shared/ui';

type ExportUnavailableCardProps = {memberId: string};

/** For a phone that is offline or whose session has expired. */
export const ExportUnavailableCard = ({
  memberId,
}: ExportUnavailableCardProps): ReactNode => {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  return useAppSelector(selectIsSessionExpired) ? (
    <EmptyState
      icon={LogIn}
      color="amber"
      title={t('export.expiredTitle')}
      message={t('export.expiredMessage')}
    >
      <Button
        label={t('export.signIn')}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={WifiOff}
      color="amber"
      title={t('export.offlineTitle')}
      message={t('export.offlineMessage')}
    >
      <Button
        variant="secondary"
        label={t('export.openSummary')}
        onPress={() => navigation.navigate('DoctorSummary', {memberId})}
      />
    </EmptyState>
  );
};
