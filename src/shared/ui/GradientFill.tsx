import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {gradients, type Gradient} from '../theme';

type GradientFillProps = {
  gradient?: Gradient;
  direction?: 'horizontal' | 'diagonal';
};

/** Fills its parent, which needs `overflow: 'hidden'` to round the corners. */
export const GradientFill = ({
  gradient = gradients.primary,
  direction = 'diagonal',
}: GradientFillProps): ReactNode => {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2="1"
            y2={direction === 'diagonal' ? '1' : '0'}
          >
            <Stop offset="0" stopColor={gradient.start} />
            <Stop offset="1" stopColor={gradient.end} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({fill: {pointerEvents: 'none'}});
