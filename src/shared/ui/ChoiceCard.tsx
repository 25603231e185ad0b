import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {Row} from './Row';
import {SelectionMark} from './SelectionMark';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ChoiceCardProps = {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
};

export const ChoiceCard = ({
  label,
  icon,
  isSelected,
  onPress,
}: ChoiceCardProps): ReactNode => (
  <Touchable
    label={label}
    role="radio"
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={[styles.card, isSelected && styles.selected]}
  >
    <Row justify="space-between">
      <Icon icon={icon} color="accentText" size={36} strokeWidth={2} />
      {isSelected && <SelectionMark isSelected />}
    </Row>
    <Text variant="itemTitle">{label}</Text>
  </Touchable>
);

/** Lays out choice cards in two columns. */
export const ChoiceGrid = ({children}: PropsWithChildren): ReactNode => (
  <View style={styles.grid}>{children}</View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.small,
    padding: spacing.gutter - 2,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
});
