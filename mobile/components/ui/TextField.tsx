import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export function TextField({
  label,
  isRequired,
  hint,
  error,
  ...inputProps
}: FieldProps & TextBoxProps) {
  return (
    <Field label={label} isRequired={isRequired} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
