import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasAmountPerTime} from '../../../features/medicineForm/activeChoices';
import {
  ALL_TIMES_KEY,
  type DosageValues,
} from '../../../features/medicineForm/formValues';
import type {DoseUnit} from '../../../shared/api/types';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {QuantityField} from '../../medicines/QuantityField';
import {FormField} from './FormField';

type AmountFieldsProps = {
  name: 'amounts' | `weekdayAmounts.${number}` | `taperSteps.${number}.amounts`;
  values: DosageValues;
  /** Followed by the time when each time has an amount of its own. */
  label: string;
};

// A measured unit has no presets, since they would read as suggested doses.
const PRESET_AMOUNTS: Partial<Record<DoseUnit, string[]>> = {
  tablet: ['0.5', '1', '2'],
  capsule: ['1', '2'],
  drop: ['1', '2'],
  puff: ['1', '2'],
  spray: ['1', '2'],
};

/** The amount of one day: a single field, or one field per dose time. */
export const AmountFields = ({
  name,
  values,
  label,
}: AmountFieldsProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {formatTime} = useDateTimeFormatter();
  const isConstant = name === 'amounts';
  const presets = PRESET_AMOUNTS[values.doseUnit]?.map(value => ({
    label: value === '0.5' ? t('amount.half') : value,
    value,
  }));

  const renderField = (
    amountKey: string,
    fieldLabel: string,
    hint?: string,
  ) => (
    <FormField key={amountKey} name={`${name}.${amountKey}`}>
      {({value = '', ...controlProps}) => (
        <QuantityField
          label={fieldLabel}
          hint={isConstant ? undefined : hint}
          presets={isConstant ? presets : undefined}
          value={value}
          {...controlProps}
        />
      )}
    </FormField>
  );

  if (!hasAmountPerTime(values)) {
    const hasSeveralTimes = values.doseTimes.length > 1;
    return renderField(
      ALL_TIMES_KEY,
      label,
      hasSeveralTimes ? t('amount.eachTimeHint') : undefined,
    );
  }
  return values.doseTimes.map(({doseTimeId, timeOfDay}, index) => {
    const time = timeOfDay
      ? formatTime(timeOfDay)
      : t('times.numbered', {timeNumber: index + 1});
    return renderField(
      doseTimeId,
      t('amount.atTime', {subject: label, time}),
      t('amount.zeroHint'),
    );
  });
};
