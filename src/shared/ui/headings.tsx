import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsNarrow} from '../theme';
import {Text} from './Text';

type ScreenTitleProps = {title: string; overline?: string; subtitle?: string};

// On a narrow screen, such a title would break a word or fill the screen at full size.
const LONG_TITLE_PATTERN = /\S{13}|.{32}/;

export const ScreenTitle = ({
  title,
  overline,
  subtitle,
}: ScreenTitleProps): ReactNode => {
  const isReduced = useIsNarrow() && LONG_TITLE_PATTERN.test(title);
  return (
    <View style={styles.screenTitle}>
      {overline ? <Text color="textSecondary">{overline}</Text> : null}
      <Text role="heading" variant={isReduced ? 'heading' : 'title'}>
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
};

type SectionTitleProps = {title: string};

export const SectionTitle = ({title}: SectionTitleProps): ReactNode => (
  <Text role="heading" variant="sectionTitle" style={styles.sectionTitle}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  screenTitle: {gap: spacing.tiny, padding: spacing.tiny},
  sectionTitle: {paddingHorizontal: spacing.tiny, paddingTop: spacing.small},
});
