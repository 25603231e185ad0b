import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StockedMedicine} from '../../features/insights/refills';
import {formatMedicineName} from '../../features/medicines/formatDose';
import {describeForecast} from '../../features/stock/describeStock';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Button, Row} from '../../shared/ui';
import {LowStockBadge} from '../stock/LowStockBadge';
import {MedicineLink} from './MedicineLink';

type LowStockRowProps = {memberId: string; state: StockedMedicine};

export const LowStockRow = ({memberId, state}: LowStockRowProps): ReactNode => {
  const {t} = useTranslation('stock');
  const navigation = useNavigation();
  const formatter = useDateTimeFormatter();
  const {medicine, version, stock} = state;
  const params = {memberId, medicineId: medicine.id};
  return (
    <View style={styles.row}>
      <MedicineLink
        state={state}
        detail={describeForecast(stock, formatter) ?? undefined}
        onPress={() => navigation.navigate('MedicineDetail', params)}
      />
      <Row wraps justify="space-between">
        <LowStockBadge stock={stock} />
        <Button
          variant="secondary"
          size="compact"
          label={t('refillAction')}
          accessibilityLabel={t('refillMedicine', {
            name: formatMedicineName(medicine.name, version.strength),
          })}
          onPress={() => navigation.navigate('Refill', params)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({row: {paddingBottom: spacing.gap}});
