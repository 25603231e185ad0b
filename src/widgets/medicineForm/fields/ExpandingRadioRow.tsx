import {
  Children,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../shared/theme';
import {RadioRow} from '../../../shared/ui';

type ExpandingRadioRowProps = PropsWithChildren<
  ComponentProps<typeof RadioRow>
>;

/** A radio row with the fields or notes that belong to its choice. */
export const ExpandingRadioRow = ({
  children,
  ...rowProps
}: ExpandingRadioRowProps): ReactNode => (
  <View>
    <RadioRow {...rowProps} />
    {Children.toArray(children).length > 0 && (
      <View style={styles.details}>{children}</View>
    )}
  </View>
);

const styles = StyleSheet.create({
  details: {gap: spacing.small, paddingBottom: spacing.gutter},
});
