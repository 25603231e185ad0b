import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {FieldError} from './FieldError';
import {Text} from './Text';

export type FieldProps = {label: string; hint?: string; error?: string};

/** The label, hint and error around a form control. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode => (
  <View style={styles.field}>
    <View>
      <Text variant="bodyStrong">{label}</Text>
      {hint ? <Text color="textSecondary">{hint}</Text> : null}
    </View>
    {children}
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({field: {gap: spacing.small}});
