import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatUnitLabel} from '../../../features/medicineForm/doseUnits';
import {Card, ListCard, SwitchRow} from '../../../shared/ui';
import {QuantityField} from '../../medicines/QuantityField';
import {FormField} from '../fields/FormField';
import {StockCountField} from '../fields/StockCountField';
import type {FormPageProps} from '../formPageProps';

export const StockPage = ({
  origin,
  values,
  setValues,
}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  return (
    <>
      {origin.wasStockTracked && (
        <ListCard>
          <SwitchRow
            title={t('stock.keepCount')}
            isOn={!values.isStockTrackingStopped}
            onChange={isOn => setValues({isStockTrackingStopped: !isOn})}
          />
        </ListCard>
      )}
      {!values.isStockTrackingStopped && (
        <>
          <Card>
            <StockCountField
              doseUnit={values.doseUnit}
              hint={t(
                origin.wasStockTracked
                  ? 'stock.unchangedHint'
                  : 'stock.optionalHint',
              )}
            />
          </Card>
          <Card>
            <FormField name="refillThreshold">
              {controlProps => (
                <QuantityField
                  label={t('stock.threshold')}
                  hint={t('stock.thresholdHint', {
                    unit: formatUnitLabel(values.doseUnit),
                  })}
                  {...controlProps}
                />
              )}
            </FormField>
          </Card>
        </>
      )}
    </>
  );
};
