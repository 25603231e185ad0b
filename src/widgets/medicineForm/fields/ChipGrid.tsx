import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/theme';
import {layoutStyles} from '../../../shared/ui';

/** Lays out chips in two equal columns, or in one when their labels need the width. */
export const ChipGrid = ({children}: PropsWithChildren): ReactNode => (
  <View style={styles.grid}>
    {Children.map(children, chip => (
      <View style={[layoutStyles.grow, styles.cell]}>{chip}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.tiny},
  cell: {minWidth: '50%', padding: spacing.tiny},
});
