import type {ReactNode} from 'react';
import type {StockSummary} from '../../features/stock/stockSummary';
import {ProgressBar} from '../../shared/ui';

type StockBarProps = {stock: StockSummary};

/** Full after a refill or a count. */
export const StockBar = ({
  stock: {quantity, quantityAfterLatestEntry},
}: StockBarProps): ReactNode => (
  <ProgressBar
    fraction={quantity === 0 ? 0 : quantity / quantityAfterLatestEntry}
  />
);
