import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {TextScaleContext} from '../../shared/theme';

// The header, the card's title, "Taken all" and the tab bar.
const RESERVED_HEIGHT = 500;
const DOSE_ROW_HEIGHT = 92;

/** Returns the number of medicines that fit above "Taken all" without scrolling. */
export const useVisibleDoseCount = (): number => {
  const {height, fontScale} = useWindowDimensions();
  const rowHeight = DOSE_ROW_HEIGHT * useContext(TextScaleContext) * fontScale;
  return Math.max(1, Math.floor((height - RESERVED_HEIGHT) / rowHeight));
};
