import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectIsDisclaimerAccepted} from '../../features/account/accountSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {colors, radii, spacing} from '../../shared/theme';
import {
  Button,
  GradientFill,
  layoutStyles,
  LightStatusBar,
  Text,
} from '../../shared/ui';
import {channelIcons} from '../../widgets/account/channels';
import {useSignInChannels} from '../../widgets/account/useSignInChannels';
import {WelcomeIllustration} from '../../widgets/account/WelcomeIllustration';

export const WelcomeScreen = ({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode => {
  const {t} = useTranslation(['account', 'common']);
  const insets = useSafeAreaInsets();
  const nextRoute = useAppSelector(selectIsDisclaimerAccepted)
    ? 'SignInContact'
    : 'SignInDisclaimer';
  const channels = useSignInChannels();

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <GradientFill />
      <ScrollView bounces={false} contentContainerStyle={layoutStyles.grow}>
        <View style={[styles.hero, {marginTop: insets.top}]}>
          <WelcomeIllustration />
          <Text role="heading" variant="display" color="textOnGradient">
            {t('common:appName')}
          </Text>
          <Text variant="lead" color="textOnGradient" align="center">
            {t('welcome.tagline')}
          </Text>
        </View>
        <View
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.card}]}
        >
          <Text role="heading" variant="heading">
            {t('welcome.title')}
          </Text>
          <Text color="textSecondary">{t('welcome.message')}</Text>
          {channels.map((channel, index) => (
            <Button
              key={channel}
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={channelIcons[channel]}
              label={t(`welcome.${channel}`)}
              onPress={() => navigation.navigate(nextRoute, {channel})}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.accent},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.card,
  },
  panel: {
    gap: spacing.gap,
    padding: spacing.card,
    paddingTop: spacing.section,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
