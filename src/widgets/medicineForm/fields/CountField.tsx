import type {ReactNode} from 'react';
import type {FieldPathByValue} from 'react-hook-form';
import type {MedicineFormValues} from '../../../features/medicineForm/formValues';
import {QuantityField} from '../../medicines/QuantityField';
import {FormField} from './FormField';

type CountFieldProps = {
  name: FieldPathByValue<MedicineFormValues, string>;
  label: string;
  hint?: string;
  presetCounts?: number[];
};

/** A number of days or doses. */
export const CountField = ({
  name,
  presetCounts,
  ...labelProps
}: CountFieldProps): ReactNode => (
  <FormField name={name}>
    {controlProps => (
      <QuantityField
        min={1}
        presets={presetCounts
          ?.map(String)
          .map(value => ({label: value, value}))}
        {...labelProps}
        {...controlProps}
      />
    )}
  </FormField>
);
