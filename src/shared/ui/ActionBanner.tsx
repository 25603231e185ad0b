import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing, tones} from '../theme';
import {Banner, type BannerProps} from './Banner';
import {Button} from './Button';
import {Icon} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** When true, every `ActionBanner` is one row that performs the action. */
export const CompactBannersContext = createContext(false);

type ActionBannerProps = Omit<BannerProps, 'children'> & {
  actionLabel: string;
  onAction: () => void;
};

/** A banner with one action. */
export const ActionBanner = ({
  actionLabel,
  onAction,
  ...bannerProps
}: ActionBannerProps): ReactNode => {
  const {icon, title, tone} = bannerProps;
  const {foreground, background} = tones[tone];
  return useContext(CompactBannersContext) ? (
    <Touchable
      label={`${title}. ${actionLabel}`}
      onPress={() => onAction()}
      style={[styles.row, {backgroundColor: colors[background]}]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="bodyStrong" color={foreground} style={layoutStyles.fill}>
        {title}
      </Text>
      <Icon icon={ChevronRight} color={foreground} />
    </Touchable>
  ) : (
    <Banner {...bannerProps}>
      <Button
        variant="inverse"
        size="compact"
        label={actionLabel}
        onPress={onAction}
      />
    </Banner>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.card,
    paddingRight: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
  },
});
