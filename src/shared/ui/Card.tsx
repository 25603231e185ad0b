import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, shadows, spacing} from '../theme';

type CardProps = ViewProps & {isRaised?: boolean};

export const Card = ({isRaised, style, ...viewProps}: CardProps): ReactNode => (
  <View
    style={[styles.card, isRaised && styles.raised, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  raised: {boxShadow: shadows.raised},
});
