import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDose} from '../../features/medicines/formatDose';
import type {RefillPreview} from '../../features/stock/stockEntries';
import type {DoseUnit} from '../../shared/api/types';
import {colors, radii, spacing} from '../../shared/theme';
import {Row, Text} from '../../shared/ui';

type RefillTotalProps = {preview: RefillPreview; doseUnit: DoseUnit};

export const RefillTotal = ({
  preview: {currentQuantity, total},
  doseUnit,
}: RefillTotalProps): ReactNode => {
  const {t} = useTranslation('stock');
  return (
    <View accessible aria-live="polite" style={styles.panel}>
      <Row wraps justify="space-between">
        <Text>{t('refill.current')}</Text>
        <Text>{upperFirst(formatDose(currentQuantity, doseUnit))}</Text>
      </Row>
      <Row wraps justify="space-between">
        <Text variant="itemTitle">{t('refill.total')}</Text>
        <Text variant="heading" color="accentText">
          {upperFirst(formatDose(total, doseUnit))}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.accentSurface,
  },
});
