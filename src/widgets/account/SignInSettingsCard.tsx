import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUser} from '../../features/account/accountSlice';
import {signOutOtherPhones} from '../../features/session/accountActions';
import {describeRequestError} from '../../shared/i18n/describeRequestError';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {ListCard, ListRow, useConfirmation, useToast} from '../../shared/ui';
import {channelIcons} from './channels';
import {useSignInChannels} from './useSignInChannels';

export const SignInSettingsCard = (): ReactNode => {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const channels = useSignInChannels();

  const signOutOthers = useMutation({
    mutationFn: () => dispatch(signOutOtherPhones()),
    onSuccess: () =>
      showToast({tone: 'success', message: t('signOutOthers.done')}),
    onError: error =>
      showToast({tone: 'danger', message: describeRequestError(error)}),
  });

  const confirmSignOutOthers = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOutOthers.question'),
      message: t('signOutOthers.message'),
      confirmLabel: t('signOutOthers.confirm'),
    });
    if (isConfirmed) {
      signOutOthers.mutate();
    }
  };

  return (
    <ListCard>
      {channels.map(channel => (
        <ListRow
          key={channel}
          icon={channelIcons[channel]}
          iconColor="sky"
          title={t(`contact.${channel}`)}
          subtitle={user?.[channel] ?? t('contact.missing')}
          onPress={() => navigation.navigate('AddContact', {channel})}
        />
      ))}
      <ListRow
        icon={TabletSmartphone}
        iconColor="violet"
        title={t('signOutOthers.title')}
        onPress={confirmSignOutOthers}
      />
    </ListCard>
  );
};
