import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;

const TemporaryOverlay = (): ReactNode => {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && (
      <View
        testID="double-tap-overlay"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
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
      <TemporaryOverlay key={height} />
    </View>
  );
};
