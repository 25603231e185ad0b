import {yupResolver} from '@hookform/resolvers/yup';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatDose, formatDoseUnit} from '../../features/medicines/formatDose';
import {
  formatQuantityInput,
  parseQuantity,
} from '../../features/medicines/quantity';
import {listRefillPresets} from '../../features/stock/listRefillPresets';
import {addRefill, previewRefill} from '../../features/stock/stockEntries';
import {
  createRefillSchema,
  type RefillValues,
} from '../../features/stock/stockSchemas';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {addDays} from '../../shared/time';
import {
  BackBar,
  Banner,
  Button,
  Card,
  DateField,
  Screen,
  useSaveAndGoBack,
} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {MedicineScreenTitle} from '../medicines/MedicineScreenTitle';
import {QuantityField} from '../medicines/QuantityField';
import type {MedicineProps} from '../medicines/useMedicine';
import {useMemberLabels} from '../members/useMemberLabels';
import {RefillTotal} from './RefillTotal';

export const RefillForm = ({data, overview}: MedicineProps): ReactNode => {
  const {t} = useTranslation(['stock', 'common']);
  const {now, today} = useMemberTime(data.member);
  const {formatDate} = useDateTimeFormatter();
  const {saveLabel} = useMemberLabels(data.member);
  const {control, handleSubmit, formState} = useForm<RefillValues>({
    resolver: yupResolver(createRefillSchema(today)),
    defaultValues: {quantity: '', date: today},
  });
  const quantityField = useController({control, name: 'quantity'}).field;
  const dateField = useController({control, name: 'date'}).field;
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(formState.isDirty);

  const medicineId = overview.medicine.id;
  const {doseUnit} = overview.version;
  const refill = {
    medicineId,
    quantity: parseQuantity(quantityField.value) ?? 0,
    date: dateField.value ?? today,
  };
  const preview = previewRefill(data, refill, now);

  const saveRefill = handleSubmit(() =>
    saveAndGoBack(
      addRefill(data.member.id, refill),
      t(preview.laterCountDate ? 'refill.savedWithoutChange' : 'refill.saved', {
        total: formatDose(preview.total, doseUnit),
      }),
    ),
  );

  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={Check}
          label={saveLabel}
          isLoading={isSaving}
          onPress={saveRefill}
        />
      }
    >
      <MedicineScreenTitle
        data={data}
        overview={overview}
        title={t('refill.title')}
      />
      <Card>
        <QuantityField
          label={t('refill.quantity', {unit: formatDoseUnit(0, doseUnit)})}
          value={quantityField.value}
          onChange={quantityField.onChange}
          error={formState.errors.quantity?.message}
          presets={listRefillPresets(data, medicineId, doseUnit).map(
            quantity => ({
              label: String(quantity),
              value: formatQuantityInput(quantity),
            }),
          )}
        />
        {/* Once the refill is stored, the preview would add it a second time. */}
        {!isSaving && <RefillTotal preview={preview} doseUnit={doseUnit} />}
      </Card>
      <Card>
        <DateField
          label={t('refill.date')}
          value={dateField.value}
          onChange={dateField.onChange}
          error={formState.errors.date?.message}
          today={today}
          presets={[
            {label: t('common:date.today'), value: today},
            {label: t('common:date.yesterday'), value: addDays(today, -1)},
          ]}
        />
      </Card>
      {preview.laterCountDate !== null && (
        <Banner
          tone="warning"
          icon={Info}
          title={t('refill.includedTitle')}
          message={t('refill.includedMessage', {
            date: formatDate(preview.laterCountDate, 'long'),
          })}
        />
      )}
    </Screen>
  );
};
