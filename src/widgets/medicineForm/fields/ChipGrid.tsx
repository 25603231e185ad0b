import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, Row} from '../../../shared/ui';

/** Lays out chips in two equal columns, or in one when their labels need the width. */
export const ChipGrid = ({children}: PropsWithChildren): ReactNode => (
  <Row wraps>
    {Children.map(children, chip => (
      <View style={[layoutStyles.grow, styles.cell]}>{chip}</View>
    ))}
  </Row>
);

const styles = StyleSheet.create({cell: {minWidth: '48%'}});
