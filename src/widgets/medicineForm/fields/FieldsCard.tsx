import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../shared/theme';
import {Card} from '../../../shared/ui';

/** Spaces several fields so that each label reads as belonging to the control below it. */
export const FieldsCard = ({children}: PropsWithChildren): ReactNode => (
  <Card style={styles.card}>{children}</Card>
);

const styles = StyleSheet.create({card: {gap: spacing.card}});
