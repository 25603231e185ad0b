import {useNavigation} from '@react-navigation/native';
import {upperFirst} from 'es-toolkit';
import Package from 'lucide-react-native/icons/package';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  describeForecast,
  describeQuantityLeft,
} from '../../features/stock/describeStock';
import type {MedicineOverview} from '../../features/stock/medicineOverviews';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {ListRow} from '../../shared/ui';

type StockRowProps = {memberId: string; overview: MedicineOverview};

export const StockRow = ({
  memberId,
  overview: {medicine, stock},
}: StockRowProps): ReactNode => {
  const {t} = useTranslation('insights');
  const navigation = useNavigation();
  const formatter = useDateTimeFormatter();
  const params = {memberId, medicineId: medicine.id};
  return stock ? (
    <ListRow
      icon={Package}
      title={describeQuantityLeft(stock)}
      subtitle={upperFirst(describeForecast(stock, formatter) ?? '')}
      onPress={() => navigation.navigate('StockHistory', params)}
    />
  ) : (
    <ListRow
      icon={Package}
      title={t('record.untrackedStock')}
      onPress={() => navigation.navigate('StockCount', params)}
    />
  );
};
