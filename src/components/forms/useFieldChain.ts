import { type Ref, useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useFormState } from 'react-final-form';
import type { TextInput, TextInputProps } from 'react-native';

export interface ChainedFieldProps extends Pick<
  TextInputProps,
  'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'
> {
  ref?: Ref<TextInput>;
}

/**
 * Returns the props that make each field's return key focus the next of
 * `names`, and make the last one submit the enclosing form. A failed submit
 * focuses the first invalid field, which may be behind the keyboard.
 */
export function useFieldChain<Name extends string>(names: readonly Name[]) {
  const form = useForm();
  const inputsRef = useRef<Partial<Record<Name, TextInput | null>>>({});

  const { submitFailed } = useFormState({
    subscription: { submitFailed: true },
  });

  const focusInvalidField = useEffectEvent(() => {
    const name = names.find((field) => form.getFieldState(field)?.invalid);
    if (name) {
      inputsRef.current[name]?.focus();
    }
  });

  useEffect(() => {
    if (submitFailed) {
      focusInvalidField();
    }
  }, [submitFailed]);

  return (name: Name): ChainedFieldProps => {
    const nextName = names[names.indexOf(name) + 1];
    return {
      ref(input) {
        inputsRef.current[name] = input;
      },
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () =>
        nextName ? inputsRef.current[nextName]?.focus() : form.submit(),
    };
  };
}
