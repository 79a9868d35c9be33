import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField whose value and error belong to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? error}
          {...textFieldProps}
        />
      )}
    />
  );
}
