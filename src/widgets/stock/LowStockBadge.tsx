import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeQuantityLeft} from '../../features/stock/describeStock';
import type {StockSummary} from '../../features/stock/stockSummary';
import {Badge} from '../../shared/ui';

type LowStockBadgeProps = {stock: StockSummary};

export const LowStockBadge = ({stock}: LowStockBadgeProps): ReactNode => {
  const {t} = useTranslation('stock');
  return (
    <Badge
      tone="warning"
      icon={TriangleAlert}
      label={
        stock.quantity === 0
          ? t('empty')
          : t('low', {quantityLeft: describeQuantityLeft(stock)})
      }
    />
  );
};
