import type {ReactNode} from 'react';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useMedicine} from '../../widgets/medicines/useMedicine';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {StockCountForm} from '../../widgets/stock/StockCountForm';

export const StockCountScreen = ({
  route,
}: ScreenProps<'StockCount'>): ReactNode => {
  const props = useMedicine(route.params);
  return props ? <StockCountForm {...props} /> : <RemovedItemScreen />;
};
