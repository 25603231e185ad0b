import {yupResolver} from '@hookform/resolvers/yup';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatDose, formatDoseUnit} from '../../features/medicines/formatDose';
import {
  formatQuantityInput,
  parseQuantity,
} from '../../features/medicines/quantity';
import {
  saveStockCount,
  stopTrackingStock,
} from '../../features/stock/stockEntries';
import {
  createStockCountSchema,
  type StockCountValues,
} from '../../features/stock/stockSchemas';
import {
  BackBar,
  Button,
  Card,
  Screen,
  useConfirmation,
  useSaveAndGoBack,
} from '../../shared/ui';
import {MedicineScreenTitle} from '../medicines/MedicineScreenTitle';
import {QuantityField} from '../medicines/QuantityField';
import type {MedicineProps} from '../medicines/useMedicine';
import {useMemberLabels} from '../members/useMemberLabels';

export const StockCountForm = ({data, overview}: MedicineProps): ReactNode => {
  const {t} = useTranslation('stock');
  const requestConfirmation = useConfirmation();
  const {isOwn, saveLabel} = useMemberLabels(data.member);
  const {medicine, version, stock} = overview;
  const unit = formatDoseUnit(0, version.doseUnit);
  const {control, handleSubmit, formState} = useForm<StockCountValues>({
    resolver: yupResolver(createStockCountSchema(medicine.isStockTracked)),
    defaultValues: {
      quantity: '',
      refillThreshold: formatQuantityInput(medicine.refillThreshold),
    },
  });
  const quantityField = useController({control, name: 'quantity'}).field;
  const thresholdField = useController({
    control,
    name: 'refillThreshold',
  }).field;
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(formState.isDirty);

  const saveCount = handleSubmit(values =>
    saveAndGoBack(
      saveStockCount(data.member.id, {
        medicineId: medicine.id,
        quantity: parseQuantity(values.quantity),
        refillThreshold:
          parseQuantity(values.refillThreshold) ?? medicine.refillThreshold,
      }),
      t('count.saved'),
    ),
  );

  const confirmStopTracking = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('count.stopTitle', {name: medicine.name}),
      message: t('count.stopMessage'),
      confirmLabel: t('count.stopConfirm'),
    });
    if (isConfirmed) {
      await saveAndGoBack(
        stopTrackingStock(data.member.id, medicine.id),
        t('count.stopped'),
      );
    }
  };

  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={Check}
          label={saveLabel}
          isLoading={isSaving}
          onPress={saveCount}
        />
      }
    >
      <MedicineScreenTitle
        data={data}
        overview={overview}
        title={t(isOwn ? 'card.count' : 'card.countForMember')}
      />
      <Card>
        <QuantityField
          label={t('count.quantity', {unit})}
          hint={
            stock
              ? t('count.quantityHint', {
                  quantity: formatDose(stock.quantity, stock.doseUnit),
                })
              : t('count.firstCountHint')
          }
          value={quantityField.value}
          onChange={quantityField.onChange}
          error={formState.errors.quantity?.message}
        />
      </Card>
      <Card>
        <QuantityField
          label={t('count.threshold')}
          hint={t('count.thresholdHint', {unit})}
          value={thresholdField.value}
          onChange={thresholdField.onChange}
          error={formState.errors.refillThreshold?.message}
        />
      </Card>
      {stock && (
        <Button
          variant="text"
          size="compact"
          label={t('count.stopTracking')}
          onPress={confirmStopTracking}
        />
      )}
    </Screen>
  );
};
