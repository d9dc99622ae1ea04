import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

export type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text on each keystroke, for example to group digits. */
  formatText?: (text: string) => string;
};

/** A `TextField` bound to react-hook-form. Move the focus to it with the form's `setFocus`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText = (text) => text,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={(text) => field.onChange(formatText(text))}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}
