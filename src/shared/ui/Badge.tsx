import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones, type Tone} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

type BadgeProps = {label: string; icon: IconComponent; tone: Tone};

/** Stretches in a column; put it in a `Row` to keep it as wide as its label. */
export const Badge = ({label, icon, tone}: BadgeProps): ReactNode => {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} size={22} />
      <Text variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.field,
  },
  label: {flexShrink: 1},
});
