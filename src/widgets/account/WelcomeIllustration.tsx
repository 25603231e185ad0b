import BellRing from 'lucide-react-native/icons/bell-ring';
import FileHeart from 'lucide-react-native/icons/file-heart';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppLogo, IconTile} from '../../shared/ui';
import {medicineGlyphs} from '../medicines/medicineGlyphs';

const TILES = [
  {
    icon: medicineGlyphs.tablet,
    color: 'sky',
    size: 54,
    left: 8,
    top: 0,
    rotate: '-14deg',
  },
  {
    icon: FileHeart,
    color: 'mint',
    size: 44,
    left: 26,
    top: 92,
    rotate: '10deg',
  },
  {
    icon: BellRing,
    color: 'amber',
    size: 46,
    left: 228,
    top: 4,
    rotate: '14deg',
  },
  {
    icon: medicineGlyphs.capsule,
    color: 'rose',
    size: 54,
    left: 238,
    top: 82,
    rotate: '-10deg',
  },
] as const;

export const WelcomeIllustration = (): ReactNode => (
  <View style={styles.frame}>
    <AppLogo />
    {TILES.map(({left, top, rotate, ...tile}) => (
      <View
        key={tile.color}
        style={[styles.tile, {left, top, transform: [{rotate}]}]}
      >
        <IconTile {...tile} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    width: 300,
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {position: 'absolute'},
});
