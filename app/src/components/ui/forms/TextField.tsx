import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = Omit<InputProps, 'invalid'> & Pick<FieldProps, 'hint' | 'error'>;

export function TextField({ hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={error} overline={input.variant === 'underlined'}>
      <Input {...input} invalid={Boolean(error)} accessibilityHint={error ?? hint} />
    </Field>
  );
}
