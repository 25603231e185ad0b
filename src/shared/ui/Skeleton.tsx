import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radii, sizes} from '../theme';
import {Card} from './Card';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';

type SkeletonProps = {cardCount?: number};

export const Skeleton = ({cardCount = 3}: SkeletonProps): ReactNode => {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, {duration: 900}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[layoutStyles.stack, animatedStyle]}
    >
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <View style={[layoutStyles.fill, layoutStyles.stack]}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
  line: {height: 18, borderRadius: radii.pill, backgroundColor: colors.track},
  shortLine: {width: '60%'},
});
