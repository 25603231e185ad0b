import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../shared/theme';
import {DoubleTapGuard, tabListProps, Text, Touchable} from '../../shared/ui';

export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  // A closing screen leaves the tabs where its footer was, so each return restarts the guard.
  const guardKey = String(useIsFocused());
  return (
    <DoubleTapGuard key={guardKey}>
      <View
        {...tabListProps}
        style={[styles.bar, {paddingBottom: insets.bottom}]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const {title = route.name, tabBarIcon} =
            descriptors[route.key]?.options ?? {};
          return (
            <Touchable
              key={route.key}
              label={title}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.iconFrame,
                  isSelected && styles.selectedIconFrame,
                ]}
              >
                {tabBarIcon?.({
                  focused: isSelected,
                  color: colors.text,
                  size: sizes.icon,
                })}
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'accentText' : 'textSecondary'}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.surface,
  },
  tab: {flexGrow: 1, alignItems: 'center', paddingVertical: spacing.small},
  iconFrame: {
    width: 64,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIconFrame: {backgroundColor: colors.accentSurface},
});
