import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  formatAdherence,
  type Adherence,
} from '../../features/doses/calculateAdherence';
import {colors} from '../../shared/theme';
import {Text} from '../../shared/ui';
import {ChartGradient} from './ChartGradient';

const SIZE = 116;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// Two half circles, clockwise from the top. Rotating a Circle would also rotate its gradient.
const RING_PATH = `M ${SIZE / 2} ${STROKE_WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

type AdherenceRingProps = {adherence: Adherence};

export const AdherenceRing = ({adherence}: AdherenceRingProps): ReactNode => {
  const gradientId = useId();
  const arcLength = (CIRCUMFERENCE * (adherence.percent ?? 0)) / 100;
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <ChartGradient id={gradientId} />
        <Path
          d={RING_PATH}
          fill="none"
          stroke={colors.track}
          strokeWidth={STROKE_WIDTH}
        />
        {arcLength > 0 && (
          <Path
            d={RING_PATH}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="heading" maxFontSizeMultiplier={1}>
        {formatAdherence(adherence)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
