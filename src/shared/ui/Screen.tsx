import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, shadows, spacing} from '../theme';
import {DoubleTapGuard} from './DoubleTapGuard';
import {GradientFill} from './GradientFill';
import {layoutStyles} from './layoutStyles';
import {useScrollOverflow} from './useScrollOverflow';
import {useScrollToFocusedInput} from './useScrollToFocusedInput';

type ScreenProps = PropsWithChildren<{
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** A gradient screen also renders `LightStatusBar`. */
  background?: 'plain' | 'gradient';
  /** False for a child that scrolls and pads itself, such as a FlashList. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}>;

export const Screen = ({
  header,
  footer,
  background = 'plain',
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode => {
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  useScrollToFocusedInput(scrollViewRef);
  const {hasContentBelow, ...scrollHandlers} = useScrollOverflow();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[layoutStyles.fill, styles[background], {paddingBottom}]}>
      {background === 'gradient' && <GradientFill />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[layoutStyles.fill, {paddingTop: insets.top}]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            scrollEventThrottle={16}
            contentContainerStyle={styles.content}
            {...scrollHandlers}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layoutStyles.fill}>{children}</View>
        )}
        {footer ? (
          <DoubleTapGuard
            style={[styles.footer, hasContentBelow && styles.raised]}
          >
            {footer}
          </DoubleTapGuard>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  plain: {backgroundColor: colors.background},
  gradient: {backgroundColor: colors.accent},
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.card,
  },
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  raised: {boxShadow: shadows.aboveContent},
});
