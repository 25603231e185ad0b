import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../theme';
import {Card} from './Card';

export const Divider = (): ReactNode => <View style={styles.divider} />;

export const DividedList = ({children}: PropsWithChildren): ReactNode => (
  <View>
    {Children.map(Children.toArray(children), (child, index) => (
      <Fragment>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
);

/** A card that holds only rows. */
export const ListCard = ({children}: PropsWithChildren): ReactNode => (
  <Card style={styles.card}>
    <DividedList>{children}</DividedList>
  </Card>
);

const styles = StyleSheet.create({
  divider: {height: 1, backgroundColor: colors.track},
  card: {paddingVertical: spacing.tiny},
});
