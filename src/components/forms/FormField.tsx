import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useFaultText, type Lengths } from '@/hooks/useFaultText';

import { PasswordField, TextField, type TextFieldProps } from '../kit';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  isPassword?: boolean;
  /** The contract's limits, which turn "too short" into "At least 8 characters". */
  lengths?: Lengths;
  /** Tidies the text as it is typed or pasted. */
  tidy?: (typed: string) => string;
}

/** A text field of a `useSchemaForm` form, with its fault beside it. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  isPassword,
  lengths,
  tidy,
  ...rest
}: FormFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  const faultText = useFaultText();
  const Field = isPassword ? PasswordField : TextField;
  return (
    <Field
      error={faultText(fieldState.error?.message, lengths)}
      {...rest}
      ref={ref}
      value={value ?? ''}
      onBlur={onBlur}
      onChangeText={(typed) => onChange(tidy ? tidy(typed) : typed)}
    />
  );
}
