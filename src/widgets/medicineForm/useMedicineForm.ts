import {useEffect} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import type {FormOrigin} from '../../features/medicineForm/formOrigin';
import {VALIDATED_FIELD_NAMES} from '../../features/medicineForm/formPages';
import {createFormResolver} from '../../features/medicineForm/formSchema';
import type {MedicineFormValues} from '../../features/medicineForm/formValues';

type MedicineFormState = {
  form: UseFormReturn<MedicineFormValues>;
  values: MedicineFormValues;
};

export const useMedicineForm = (
  origin: FormOrigin,
  defaultValues: MedicineFormValues,
): MedicineFormState => {
  const form = useForm({defaultValues, resolver: createFormResolver(origin)});
  const {control, getFieldState, trigger} = form;
  const values = useWatch({control, compute: formValues => formValues});

  // Only a field that already shows an error is checked on each change, so that "0" on the way to
  // "0.5" shows none.
  useEffect(() => {
    const invalidNames = VALIDATED_FIELD_NAMES.filter(
      fieldName => getFieldState(fieldName).invalid,
    );
    if (invalidNames.length > 0) {
      trigger(invalidNames);
    }
  }, [values, getFieldState, trigger]);

  return {form, values};
};
