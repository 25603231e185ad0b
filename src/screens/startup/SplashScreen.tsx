import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppLogo, GradientFill} from '../../shared/ui';

export const SplashScreen = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.screen}
    >
      <GradientFill />
      <AppLogo />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
