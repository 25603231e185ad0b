import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatUnitLabel} from '../../../features/medicineForm/doseUnits';
import type {DoseUnit} from '../../../shared/api/types';
import {QuantityField} from '../../medicines/QuantityField';
import {FormField} from './FormField';

type StockCountFieldProps = {doseUnit: DoseUnit; hint: string};

export const StockCountField = ({
  doseUnit,
  hint,
}: StockCountFieldProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <FormField name="stockQuantity">
      {controlProps => (
        <QuantityField
          label={t('stock.quantity', {unit: formatUnitLabel(doseUnit)})}
          hint={hint}
          {...controlProps}
        />
      )}
    </FormField>
  );
};
