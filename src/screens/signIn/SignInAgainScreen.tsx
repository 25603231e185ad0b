import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUser} from '../../features/account/accountSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  FieldError,
  ListCard,
  ListRow,
  Screen,
} from '../../shared/ui';
import {CHANNELS, channelIcons} from '../../widgets/account/channels';
import {useCodeRequest} from '../../widgets/account/useCodeRequest';

export const SignInAgainScreen = ({
  navigation,
}: ScreenProps<'SignInAgain'>): ReactNode => {
  const {t} = useTranslation(['account', 'common']);
  const user = useAppSelector(selectUser);
  const {sendCode, errorMessage} = useCodeRequest(contact =>
    navigation.navigate('SignInCode', contact),
  );

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            variant="neutral"
            label={t('common:actions.notNow')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        icon={KeyRound}
        color="violet"
        title={t('signInAgain.title')}
        message={t('signInAgain.message')}
      />
      <ListCard>
        {CHANNELS.map(channel => {
          const destination = user?.[channel];
          return destination ? (
            <ListRow
              key={channel}
              icon={channelIcons[channel]}
              title={t(`signInAgain.${channel}`)}
              subtitle={destination}
              onPress={() => sendCode({channel, destination})}
            />
          ) : null;
        })}
        <ListRow
          icon={Pencil}
          title={t('signInAgain.otherEmail')}
          onPress={() =>
            navigation.navigate('SignInContact', {channel: 'email'})
          }
        />
      </ListCard>
    </Screen>
  );
};
