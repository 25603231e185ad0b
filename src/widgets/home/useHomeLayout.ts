import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {TextScaleContext} from '../../shared/theme';

type HomeLayout = {
  /** True when two columns of text do not fit. */
  isNarrow: boolean;
  /** The number of medicines that fit above "Taken all" without scrolling. */
  visibleDoseCount: number;
};

const MIN_TWO_COLUMN_WIDTH = 350;
// The header, the card's title, "Taken all" and the tab bar.
const RESERVED_HEIGHT = 500;
const DOSE_ROW_HEIGHT = 92;

export const useHomeLayout = (): HomeLayout => {
  const {width, height, fontScale} = useWindowDimensions();
  const textScale = useContext(TextScaleContext) * fontScale;
  return {
    isNarrow: width / textScale < MIN_TWO_COLUMN_WIDTH,
    visibleDoseCount: Math.max(
      1,
      Math.floor((height - RESERVED_HEIGHT) / (DOSE_ROW_HEIGHT * textScale)),
    ),
  };
};
