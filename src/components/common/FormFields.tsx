import type { FieldValidator } from 'final-form';
import { useField } from 'react-final-form';
import type { TextInputProps } from 'react-native';

import { CountryField, type CountryFieldProps } from './CountryField';
import { PasswordField } from './PasswordField';
import { PhoneField, type PhoneFieldProps } from './PhoneField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding {
  name: string;
  /** Returns the translated message for an invalid value. An empty field passes an empty string. */
  validate?: (value: string, values: object) => string | undefined;
}

type Bound<Props> = Omit<Props, 'value' | 'onChangeText' | 'onChange'> &
  Binding;

/** Shows a validation error once the field was left or submitted, and a submit error until the value changes. */
function useBoundField(
  { name, validate }: Binding,
  parentError: string | undefined
) {
  const validateValue: FieldValidator<string> = (value, values) =>
    validate?.(value ?? '', values);
  const { input, meta } = useField<string>(name, { validate: validateValue });
  const validationError: string | undefined = meta.touched
    ? meta.error
    : undefined;
  const submitError: string | undefined = meta.modifiedSinceLastSubmit
    ? undefined
    : meta.submitError;
  return { input, error: parentError ?? validationError ?? submitError };
}

function useTextBinding(
  binding: Binding,
  props: Pick<TextInputProps, 'onFocus' | 'onBlur'> & { error?: string }
) {
  const { input, error } = useBoundField(binding, props.error);
  const onFocus: TextInputProps['onFocus'] = (event) => {
    input.onFocus();
    props.onFocus?.(event);
  };
  const onBlur: TextInputProps['onBlur'] = (event) => {
    input.onBlur();
    props.onBlur?.(event);
  };
  return {
    value: input.value,
    onChangeText: (text: string) => input.onChange(text),
    onFocus,
    onBlur,
    error,
  };
}

/** A choice is final at once, so it marks the field as touched. */
function useChoiceBinding(binding: Binding, parentError: string | undefined) {
  const { input, error } = useBoundField(binding, parentError);
  const onChange = (value: string) => {
    input.onChange(value);
    input.onBlur();
  };
  return { value: input.value, onChange, error };
}

interface FormTextFieldProps extends Bound<TextFieldProps> {
  /** Rewrites the text after each edit, for example to group digits. */
  transformText?: (text: string) => string;
}

export function FormTextField({
  name,
  validate,
  transformText = (text) => text,
  ...props
}: FormTextFieldProps) {
  const binding = useTextBinding({ name, validate }, props);
  return (
    <TextField
      {...props}
      {...binding}
      onChangeText={(text) => binding.onChangeText(transformText(text))}
    />
  );
}

export function FormPasswordField({
  name,
  validate,
  ...props
}: Bound<TextFieldProps>) {
  return (
    <PasswordField {...props} {...useTextBinding({ name, validate }, props)} />
  );
}

export function FormPhoneField({
  name,
  validate,
  ...props
}: Bound<PhoneFieldProps>) {
  return (
    <PhoneField {...props} {...useTextBinding({ name, validate }, props)} />
  );
}

export function FormCountryField({
  name,
  validate,
  ...props
}: Bound<CountryFieldProps>) {
  return (
    <CountryField
      {...props}
      {...useChoiceBinding({ name, validate }, props.error)}
    />
  );
}
