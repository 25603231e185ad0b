import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../shared/theme';
import {IconTile, Text, Touchable, type ListRowContent} from '../../shared/ui';

export type HomeTileProps = Required<ListRowContent> & {onPress: () => void};

export const HomeTile = ({
  title,
  subtitle,
  icon,
  iconColor,
  onPress,
}: HomeTileProps): ReactNode => (
  <Touchable
    label={`${title}, ${subtitle}`}
    onPress={() => onPress()}
    style={styles.tile}
  >
    <IconTile icon={icon} color={iconColor} size={48} />
    <View>
      <Text variant="itemTitle">{title}</Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
