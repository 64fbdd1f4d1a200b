import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from '@app/components/primitives/text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field, showing its error. A failed submit focuses the first invalid one. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      inputRef={field.ref}
      value={field.value ?? ''}
      onChangeText={text => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}
