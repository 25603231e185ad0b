import type {Key, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';

const COVERING_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {height: '100%'}, to: {height: '100%'}},
  animationDuration: '500ms',
};

type DoubleTapGuardProps = ViewProps & {resetKey?: Key};

/**
 * Absorbs taps briefly after it mounts or `resetKey` changes, so that the second tap of a double
 * tap cannot land on a control that has just appeared.
 */
export const DoubleTapGuard = ({
  resetKey,
  children,
  ...viewProps
}: DoubleTapGuardProps): ReactNode => (
  <View {...viewProps}>
    {children}
    <Animated.View
      key={resetKey}
      collapsable={false}
      style={[styles.cover, COVERING_ANIMATION]}
    />
  </View>
);

const styles = StyleSheet.create({
  cover: {position: 'absolute', top: 0, left: 0, right: 0, height: 0},
});
