import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../theme';

type RowProps = ViewProps & {
  /** Moves children that do not fit to the next line, which large text needs. */
  wraps?: boolean;
  justify?: 'space-between' | 'center' | 'flex-end';
};

export const Row = ({
  wraps,
  justify,
  style,
  ...viewProps
}: RowProps): ReactNode => (
  <View
    style={[
      styles.row,
      wraps && styles.wrapping,
      {justifyContent: justify},
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  wrapping: {flexWrap: 'wrap', gap: spacing.small},
});
