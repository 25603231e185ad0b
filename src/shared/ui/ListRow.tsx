import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {sizes, spacing, type IconColorName} from '../theme';
import {Icon, type IconComponent} from './Icon';
import {IconTile} from './IconTile';
import {layoutStyles} from './layoutStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type ListRowContent = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Draws `icon` on a pastel tile. */
  iconColor?: IconColorName;
};

type ListRowProps = ListRowContent &
  Pick<PressableProps, 'role' | 'aria-checked'> & {
    onPress: () => void;
    /** Defaults to a chevron. Must not be a control. */
    trailing?: ReactNode;
  };

export const ListRow = ({
  title,
  subtitle,
  icon,
  iconColor,
  onPress,
  trailing = <Icon icon={ChevronRight} color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactNode => (
  <Touchable
    label={subtitle ? `${title}, ${subtitle}` : title}
    onPress={() => onPress()}
    style={styles.row}
    {...accessibilityProps}
  >
    {icon &&
      (iconColor ? (
        <IconTile icon={icon} color={iconColor} size={48} />
      ) : (
        <Icon icon={icon} color="accentText" />
      ))}
    <View style={layoutStyles.fill}>
      <Text variant="itemTitle">{title}</Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
    {trailing}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.mainButton,
    paddingVertical: spacing.gap,
  },
});
