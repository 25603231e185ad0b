import {useState, type ReactNode} from 'react';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useMedicine} from '../../widgets/medicines/useMedicine';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {RefillForm} from '../../widgets/stock/RefillForm';
import {StockCountForm} from '../../widgets/stock/StockCountForm';

/** An untracked stock has no quantity to add to, so it is counted instead. */
export const RefillScreen = ({route}: ScreenProps<'Refill'>): ReactNode => {
  const props = useMedicine(route.params);
  const [wasStockTracked] = useState(props?.overview.medicine.isStockTracked);
  if (!props) {
    return <RemovedItemScreen />;
  }
  return wasStockTracked ? (
    <RefillForm {...props} />
  ) : (
    <StockCountForm {...props} />
  );
};
