import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {iconColors, sizes, type IconColorName} from '../theme';
import {GradientFill} from './GradientFill';
import type {IconComponent} from './Icon';

type IconTileProps = {icon: IconComponent; color: IconColorName; size?: number};

export const IconTile = ({
  icon: Glyph,
  color,
  size = sizes.iconTile,
}: IconTileProps): ReactNode => (
  <View
    aria-hidden
    style={[styles.tile, {width: size, height: size, borderRadius: size / 3}]}
  >
    <GradientFill gradient={iconColors[color]} />
    <View>
      <Glyph
        size={size * 0.6}
        color={iconColors[color].stroke}
        strokeWidth={2}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
