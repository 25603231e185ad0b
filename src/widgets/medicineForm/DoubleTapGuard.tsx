import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';

const COVERING_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {height: '100%'}, to: {height: '100%'}},
  animationDuration: '500ms',
};

/** Absorbs the second tap of a double tap on the control that its child has just replaced. */
export const DoubleTapGuard = ({children}: PropsWithChildren): ReactNode => (
  <View>
    {children}
    <Animated.View
      collapsable={false}
      style={[styles.cover, COVERING_ANIMATION]}
    />
  </View>
);

const styles = StyleSheet.create({
  cover: {position: 'absolute', top: 0, left: 0, right: 0, height: 0},
});
