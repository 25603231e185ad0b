import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {type CSSAnimationProperties} from 'react-native-reanimated';

const COVERING_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {height: '100%'}, to: {height: '100%'}},
  animationDuration: '500ms',
};

type DoubleTapGuardProps = PropsWithChildren<{
  /** For content in which a banner that appears or disappears moves the other controls. */
  restartsOnResize?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

/** Absorbs taps briefly, so that a double tap cannot press a control that has just appeared. */
export const DoubleTapGuard = ({
  restartsOnResize,
  style,
  children,
}: DoubleTapGuardProps): ReactNode => {
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={
        restartsOnResize
          ? ({nativeEvent}) => setHeight(nativeEvent.layout.height)
          : undefined
      }
      style={style}
    >
      {children}
      <Animated.View
        key={height}
        collapsable={false}
        style={[styles.cover, COVERING_ANIMATION]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {position: 'absolute', top: 0, left: 0, right: 0, height: 0},
});
