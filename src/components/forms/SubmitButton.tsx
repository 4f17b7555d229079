import { useForm, useFormState } from 'react-final-form';

import { Banner, Button } from '../common';

/** The button of the enclosing form, below the error that belongs to no field. */
export function SubmitButton({ label }: { label: string }) {
  const form = useForm();
  const { submitting, submitError, dirtySinceLastSubmit } = useFormState({
    subscription: {
      submitting: true,
      submitError: true,
      dirtySinceLastSubmit: true,
    },
  });

  return (
    <>
      {submitError && !submitting && !dirtySinceLastSubmit && (
        <Banner tone="danger" message={submitError} />
      )}
      <Button label={label} busy={submitting} onPress={() => form.submit()} />
    </>
  );
}
