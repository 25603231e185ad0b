import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../shared/theme';
import {
  layoutStyles,
  Row,
  SelectionMark,
  Text,
  Touchable,
} from '../../shared/ui';

type OptionCardProps = PropsWithChildren<{
  title: string;
  /** The content of `children` for screen readers, which do not read inside a control. */
  description: string;
  isSelected: boolean;
  onPress: () => void;
}>;

/** A full-width choice that shows its consequences. */
export const OptionCard = ({
  title,
  description,
  isSelected,
  onPress,
  children,
}: OptionCardProps): ReactNode => (
  <Touchable
    label={`${title}. ${description}`}
    role="radio"
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={[styles.card, isSelected && styles.selected]}
  >
    <Row>
      <SelectionMark isSelected={isSelected} />
      <Text variant="sectionTitle" style={layoutStyles.fill}>
        {title}
      </Text>
    </Row>
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.gutter - 2,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
});
