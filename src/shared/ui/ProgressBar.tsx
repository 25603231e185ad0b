import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, gradients, radii} from '../theme';
import {GradientFill} from './GradientFill';

type ProgressBarProps = {fraction: number};

/** Decorative: the text beside it states the value. */
export const ProgressBar = ({fraction}: ProgressBarProps): ReactNode => (
  <View aria-hidden style={styles.track}>
    <View style={[styles.bar, {width: `${clamp(fraction, 0, 1) * 100}%`}]}>
      <GradientFill gradient={gradients.chart} direction="horizontal" />
    </View>
  </View>
);

const styles = StyleSheet.create({
  track: {height: 10, borderRadius: radii.pill, backgroundColor: colors.track},
  bar: {height: '100%', borderRadius: radii.pill, overflow: 'hidden'},
});
