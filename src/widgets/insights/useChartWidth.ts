import {useWindowDimensions} from 'react-native';
import {spacing} from '../../shared/theme';

/** The content width of a full-width card. Unlike `onLayout`, it is known in the first render. */
export const useChartWidth = (): number =>
  useWindowDimensions().width - 2 * (spacing.gutter + spacing.card);
