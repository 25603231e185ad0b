import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  formatAdherence,
  type Adherence,
} from '../../features/doses/calculateAdherence';
import {describeStatusCounts} from '../../features/doses/describeDose';
import {spacing} from '../../shared/theme';
import {ProgressBar, Row, Text} from '../../shared/ui';

type AdherenceSummaryProps = {adherence: Adherence};

export const AdherenceSummary = ({
  adherence,
}: AdherenceSummaryProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {percent} = adherence;
  return (
    <View accessible style={styles.summary}>
      <Row wraps style={styles.figure}>
        <Text variant="title">{formatAdherence(adherence)}</Text>
        <Text>{t('history.adherence')}</Text>
      </Row>
      <ProgressBar fraction={(percent ?? 0) / 100} />
      {percent !== null && (
        <Text color="textSecondary">{describeStatusCounts(adherence)}</Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.small},
  figure: {alignItems: 'baseline'},
});
