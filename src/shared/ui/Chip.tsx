import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
};

export const Chip = ({
  label,
  isSelected,
  onPress,
  accessibilityLabel = label,
  role = 'radio',
}: ChipProps): ReactNode => (
  <Touchable
    label={accessibilityLabel}
    role={role}
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={[styles.chip, isSelected && styles.selected]}
  >
    <Text
      variant="bodyStrong"
      color={isSelected ? 'textOnGradient' : 'text'}
      align="center"
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.text},
});
