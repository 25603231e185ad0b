import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {Field, type FieldProps} from './Field';
import {Input, type InputProps} from './Input';

type TextFieldProps = FieldProps & InputProps;

export const TextField = ({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactNode => (
  <Field label={label} hint={hint} error={error}>
    <Input label={label} isInvalid={Boolean(error)} {...inputProps} />
  </Field>
);

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A `TextField` bound to react-hook-form, which focuses it when it is the first invalid field. */
export const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};
