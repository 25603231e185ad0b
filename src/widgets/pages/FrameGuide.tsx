import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../shared/theme';

/** Four corner marks, centred in the 3:4 area that the camera captures. */
export const FrameGuide = (): ReactNode => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
    <Svg width="100%" height="100%" viewBox="0 0 300 400">
      <Path
        d="M14 52V26q0-12 12-12h26M248 14h26q12 0 12 12v26M286 348v26q0 12-12 12h-26M52 386H26q-12 0-12-12v-26"
        fill="none"
        stroke={colors.surface}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({guide: {pointerEvents: 'none'}});
