import type {ReactNode} from 'react';
import {Defs, LinearGradient, Stop} from 'react-native-svg';
import {gradients} from '../../shared/theme';

type ChartGradientProps = {id: string};

/** Defines the top-to-bottom gradient that a shape in the same `Svg` refers to by `id`. */
export const ChartGradient = ({id}: ChartGradientProps): ReactNode => (
  <Defs>
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={gradients.chart.start} />
      <Stop offset="1" stopColor={gradients.chart.end} />
    </LinearGradient>
  </Defs>
);
