import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {formatList} from '../../features/medicines/describeSchedule';
import {calculateStock} from '../../features/stock/calculateStock';
import type {Medicine} from '../../shared/api/types';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Badge} from '../../shared/ui';

type StockEmptyWarningProps = {data: MemberData; medicines: Medicine[]};

/** Renders nothing while each of `medicines` is in stock or uncounted. */
export const StockEmptyWarning = ({
  data,
  medicines,
}: StockEmptyWarningProps): ReactNode => {
  const {t} = useTranslation('doses');
  const now = useAppSelector(selectNow);
  const names = medicines
    .filter(
      ({id, isStockTracked}) =>
        isStockTracked && calculateStock(data, id, now) === 0,
    )
    .map(medicine => medicine.name);
  return (
    names.length > 0 && (
      <Badge
        tone="warning"
        icon={TriangleAlert}
        label={t('stockEmpty', {names: formatList(names)})}
      />
    )
  );
};
