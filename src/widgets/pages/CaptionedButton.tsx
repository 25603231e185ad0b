import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../shared/theme';
import {Icon, Text, Touchable, type IconComponent} from '../../shared/ui';

type CaptionedButtonProps = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
};

/** A round button with its label below it, for a dark screen. */
export const CaptionedButton = ({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  isChecked,
}: CaptionedButtonProps): ReactNode => (
  <Touchable
    label={accessibilityLabel}
    role={isChecked === undefined ? 'button' : 'switch'}
    aria-checked={isChecked}
    onPress={() => onPress()}
    style={styles.button}
  >
    <View style={[styles.circle, isChecked && styles.checked]}>
      <Icon icon={icon} color={isChecked ? 'text' : 'textOnGradient'} />
    </View>
    <Text variant="bodyStrong" color="textOnGradient" align="center">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {flex: 1, alignItems: 'center', gap: spacing.tiny},
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderOnGradient,
  },
  checked: {backgroundColor: colors.surface},
});
