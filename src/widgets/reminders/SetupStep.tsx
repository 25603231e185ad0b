import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radii, spacing, type IconColorName} from '../../shared/theme';
import {
  BackBar,
  Button,
  GradientFill,
  IconTile,
  Screen,
  ScreenTitle,
  type IconComponent,
} from '../../shared/ui';

// In a shorter window the icon would push the picture out of view.
const MIN_WINDOW_HEIGHT_FOR_ICON = 760;

type SetupStepProps = PropsWithChildren<{
  title: string;
  message: string;
  icon: IconComponent;
  iconColor: IconColorName;
  action: ReactNode;
  onSkip: () => void;
}>;

/** A permission step of reminder set-up. Its child is a picture of what the phone will show. */
export const SetupStep = ({
  title,
  message,
  icon,
  iconColor,
  action,
  onSkip,
  children,
}: SetupStepProps): ReactNode => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  return (
    <Screen
      header={
        <BackBar>
          <Button
            variant="text"
            size="compact"
            label={t('actions.notNow')}
            onPress={onSkip}
          />
        </BackBar>
      }
      footer={action}
    >
      <ScreenTitle title={title} subtitle={message} />
      <View aria-hidden style={styles.picture}>
        <GradientFill />
        {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
          <View style={styles.icon}>
            <IconTile icon={icon} color={iconColor} size={88} />
          </View>
        )}
        {children}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.section,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.section,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    overflow: 'hidden',
  },
  icon: {alignSelf: 'center', transform: [{rotate: '-6deg'}]},
});
