import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {colors, gradients, iconColors} from '../theme';

type AppLogoProps = {size?: number};

export const AppLogo = ({size = 112}: AppLogoProps): ReactNode => {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 112 112">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradients.chart.start} />
            <Stop offset="1" stopColor={gradients.chart.end} />
          </LinearGradient>
        </Defs>
        <Rect width={112} height={112} rx={32} fill={colors.surface} />
        <Path
          d="M22 36a8 8 0 0 1 8-8h13a8 8 0 0 1 6 3l5 5h28a8 8 0 0 1 8 8v34a8 8 0 0 1-8 8H30a8 8 0 0 1-8-8Z"
          fill={`url(#${gradientId})`}
        />
        <G transform="rotate(-35 56 62)">
          <Rect
            x={36}
            y={54}
            width={40}
            height={16}
            rx={8}
            fill={colors.surface}
          />
          <Path d="M56 54h12a8 8 0 0 1 0 16H56Z" fill={iconColors.mint.end} />
        </G>
      </Svg>
    </View>
  );
};
