import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, radii, sizes, spacing} from '../theme';
import {buttonVariants, type ButtonVariant} from './buttonVariants';
import {GradientFill} from './GradientFill';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const BUTTON_SIZES = {
  compact: {minHeight: sizes.control, textVariant: 'bodyStrong', iconSize: 24},
  main: {minHeight: sizes.mainButton, textVariant: 'itemTitle', iconSize: 26},
  hero: {minHeight: sizes.heroButton, textVariant: 'heading', iconSize: 32},
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** For a label that needs its context, such as "Refill Ramipril" for "Refill". */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: keyof typeof BUTTON_SIZES;
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'main',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode => {
  const {foreground, background} = buttonVariants[variant];
  const {minHeight, textVariant, iconSize} = BUTTON_SIZES[size];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {minHeight, backgroundColor: colors[background]},
        variant === 'outline' && styles.outline,
        (variant === 'text' || variant === 'inverseText') && styles.textOnly,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill direction="horizontal" />}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && (
          <Icon
            icon={icon}
            color={foreground}
            size={iconSize}
            strokeWidth={2.5}
          />
        )
      )}
      <Text
        variant={textVariant}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  outline: {borderWidth: sizes.border, borderColor: colors.borderOnGradient},
  textOnly: {paddingHorizontal: 0, borderRadius: 0},
  label: {flexShrink: 1},
});
