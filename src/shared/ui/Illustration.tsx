import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors, iconColors, type IconColorName} from '../theme';
import type {IconComponent} from './Icon';
import {IconTile} from './IconTile';

export type IllustrationProps = {icon: IconComponent; color: IconColorName};

const WIDTH = 220;
const HEIGHT = 150;
// In a shorter window, a full-size picture pushes an empty state's button out of view.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;
const REDUCED_SCALE = 0.6;

/** A subject's icon among a document, a capsule and a tablet. */
export const Illustration = ({icon, color}: IllustrationProps): ReactNode => {
  const {start, end} = iconColors[color];
  const isReduced = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, isReduced && styles.reduced]}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d="M44 46C62 10 120 0 160 18s52 66 24 98-104 36-132 8S30 74 44 46Z"
          fill={start}
          opacity={0.6}
        />
        <Ellipse cx={110} cy={136} rx={54} ry={6} fill={end} opacity={0.5} />
        <G transform="rotate(12 148 62)">
          <Rect
            x={112}
            y={16}
            width={72}
            height={92}
            rx={14}
            fill={colors.surface}
            stroke={end}
            strokeWidth={2}
          />
          <Path
            d="M128 36h26M128 52h42M128 66h42M128 80h36"
            stroke={end}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </G>
        <G transform="rotate(-35 34 104)">
          <Rect
            x={10}
            y={94}
            width={48}
            height={21}
            rx={10.5}
            fill={colors.surface}
            stroke={iconColors.rose.end}
            strokeWidth={2}
          />
          <Path
            d="M34 94h13.5a10.5 10.5 0 0 1 0 21H34Z"
            fill={iconColors.rose.end}
          />
        </G>
        <Ellipse cx={192} cy={123} rx={15} ry={9} fill={iconColors.mint.end} />
        <Ellipse
          cx={192}
          cy={118}
          rx={14}
          ry={8}
          fill={colors.surface}
          stroke={iconColors.mint.end}
          strokeWidth={2}
        />
        <Path
          d="M36 16q2 12 13 13-11 2-13 13-2-11-13-13 11-1 13-13Z"
          fill={iconColors.amber.end}
        />
        <Circle cx={208} cy={56} r={5} fill={iconColors.violet.end} />
      </Svg>
      <View style={styles.tile}>
        <IconTile icon={icon} color={color} size={88} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {width: WIDTH, height: HEIGHT, alignSelf: 'center'},
  reduced: {
    marginVertical: (-HEIGHT * (1 - REDUCED_SCALE)) / 2,
    transform: [{scale: REDUCED_SCALE}],
    pointerEvents: 'none',
  },
  tile: {
    position: 'absolute',
    left: 60,
    top: 38,
    transform: [{rotate: '-6deg'}],
  },
});
