import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {TextScaleContext} from './typography';

const MIN_TWO_COLUMN_WIDTH = 350;

/** True when two columns of text do not fit at the in-app and the system text size. */
export const useIsNarrow = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  const textScale = useContext(TextScaleContext) * fontScale;
  return width / textScale < MIN_TWO_COLUMN_WIDTH;
};
