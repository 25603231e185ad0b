import {useNavigation} from '@react-navigation/native';
import {upperFirst} from 'es-toolkit';
import Calculator from 'lucide-react-native/icons/calculator';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDose} from '../../features/medicines/formatDose';
import {describeForecast} from '../../features/stock/describeStock';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {
  Badge,
  Button,
  ListCard,
  ListRow,
  Row,
  SectionTitle,
  Text,
} from '../../shared/ui';
import type {MedicineProps} from '../medicines/useMedicine';
import {useMemberLabels} from '../members/useMemberLabels';
import {StockBar} from './StockBar';

export const StockCard = ({
  data,
  overview: {medicine, stock},
}: MedicineProps): ReactNode => {
  const {t} = useTranslation('stock');
  const navigation = useNavigation();
  const formatter = useDateTimeFormatter();
  const {isOwn} = useMemberLabels(data.member);
  const params = {memberId: data.member.id, medicineId: medicine.id};
  const forecast = stock && describeForecast(stock, formatter);
  return (
    <>
      <SectionTitle title={t('title')} />
      <ListCard>
        {stock && (
          <View style={styles.summary}>
            <Row wraps justify="space-between">
              <Text variant="heading">
                {upperFirst(
                  t('quantityLeft', {
                    quantity: formatDose(stock.quantity, stock.doseUnit),
                  }),
                )}
              </Text>
              {stock.isLow && (
                <Badge
                  tone="warning"
                  icon={TriangleAlert}
                  label={t(stock.quantity === 0 ? 'card.empty' : 'card.low')}
                />
              )}
            </Row>
            <StockBar stock={stock} />
            {forecast ? (
              <Text color="textSecondary">{upperFirst(forecast)}</Text>
            ) : null}
            <Button
              variant={stock.isLow ? 'primary' : 'secondary'}
              size="compact"
              icon={Plus}
              label={t('refill.title')}
              onPress={() => navigation.navigate('Refill', params)}
            />
          </View>
        )}
        <ListRow
          icon={Calculator}
          title={t(isOwn ? 'card.count' : 'card.countForMember')}
          subtitle={
            stock
              ? t('card.threshold', {quantity: medicine.refillThreshold})
              : t('card.untracked')
          }
          onPress={() => navigation.navigate('StockCount', params)}
        />
        {stock && (
          <ListRow
            icon={List}
            title={t('history.title')}
            onPress={() => navigation.navigate('StockHistory', params)}
          />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.gap, paddingVertical: spacing.gutter},
});
