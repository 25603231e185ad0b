import {useRef, useState} from 'react';
import type {ScrollViewProps} from 'react-native';
import {spacing} from '../theme';

type ScrollMetrics = {
  viewportHeight: number;
  contentHeight: number;
  offset: number;
};

type ScrollOverflow = {hasContentBelow: boolean} & Required<
  Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>
>;

/** Give a ScrollView the returned handlers. Its bottom padding does not count as content. */
export const useScrollOverflow = (): ScrollOverflow => {
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const metrics = useRef({
    viewportHeight: Infinity,
    contentHeight: 0,
    offset: 0,
  });

  const updateMetrics = (changes: Partial<ScrollMetrics>) => {
    metrics.current = {...metrics.current, ...changes};
    const {viewportHeight, contentHeight, offset} = metrics.current;
    setHasContentBelow(contentHeight - offset - viewportHeight > spacing.card);
  };

  return {
    hasContentBelow,
    onLayout: ({nativeEvent}) =>
      updateMetrics({viewportHeight: nativeEvent.layout.height}),
    onContentSizeChange: (_width, contentHeight) =>
      updateMetrics({contentHeight}),
    onScroll: ({nativeEvent}) =>
      updateMetrics({offset: nativeEvent.contentOffset.y}),
  };
};
