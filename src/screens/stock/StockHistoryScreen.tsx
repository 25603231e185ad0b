import {FlashList} from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listStockHistory} from '../../features/stock/stockHistory';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {BackBar, Button, EmptyState, Screen} from '../../shared/ui';
import {MedicineScreenTitle} from '../../widgets/medicines/MedicineScreenTitle';
import {useMedicine} from '../../widgets/medicines/useMedicine';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {StockHistoryRow} from '../../widgets/stock/StockHistoryRow';

export const StockHistoryScreen = ({
  route,
  navigation,
}: ScreenProps<'StockHistory'>): ReactNode => {
  const {t} = useTranslation('stock');
  const props = useMedicine(route.params);
  const now = useAppSelector(selectNow);
  if (!props) {
    return <RemovedItemScreen />;
  }
  const {data} = props;
  return (
    <Screen header={<BackBar />} isScrollable={false}>
      <FlashList
        data={listStockHistory(data, route.params.medicineId, now)}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <StockHistoryRow member={data.member} item={item} />
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <MedicineScreenTitle {...props} title={t('history.title')} />
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              icon={Package}
              color="mint"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            >
              <Button
                label={t('card.countForMember')}
                onPress={() => navigation.navigate('StockCount', route.params)}
              />
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.card},
  empty: {paddingTop: spacing.gap},
});
