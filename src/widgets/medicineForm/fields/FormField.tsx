import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
} from 'react-hook-form';
import {View} from 'react-native';
import type {MedicineFormValues} from '../../../features/medicineForm/formValues';
import {layoutStyles} from '../../../shared/ui';
import {useRequiredContext} from '../../../shared/useRequiredContext';
import {ScrollToFieldContext} from '../FormLayout';

type FieldName = FieldPath<MedicineFormValues>;

type ControlProps<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
};

type FormFieldProps<Name extends FieldName> = {
  name: Name;
  children: (
    props: ControlProps<FieldPathValue<MedicineFormValues, Name>>,
  ) => ReactNode;
};

/** Binds a control to the form, which scrolls to it when it is the first invalid one. */
export const FormField = <Name extends FieldName>({
  name,
  children,
}: FormFieldProps<Name>): ReactNode => {
  const {field, fieldState} = useController<MedicineFormValues, Name>({name});
  const viewRef = useRef<View>(null);
  const scrollToField = useRequiredContext(
    ScrollToFieldContext,
    'ScrollToFieldContext',
  );

  useImperativeHandle(field.ref, () => ({
    focus: () => scrollToField(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false} style={layoutStyles.stack}>
      {children({
        value: field.value,
        onChange: field.onChange,
        error: fieldState.error?.message ?? fieldState.error?.root?.message,
      })}
    </View>
  );
};
