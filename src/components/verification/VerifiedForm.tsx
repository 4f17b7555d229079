import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Form } from 'react-final-form';

import type { Schema } from '../../api/types';
import { useSubmitErrors } from '../../hooks/useSubmitErrors';
import { OtpScreen } from './OtpScreen';
import type { VerificationHandler } from './useVerification';

interface VerifiedFormProps<Values> {
  /** The fields that can show a server error. */
  fieldNames: readonly string[];
  /** Starts the verification. Resolves to undefined if the user cancels. */
  onSubmit(values: Values): Promise<Schema<'Verification'> | undefined>;
  onComplete: VerificationHandler;
  /** The screen with the fields. */
  children: ReactNode;
}

/** A form followed by one-time codes. Going back from a code returns to the filled form. */
export function VerifiedForm<Values extends object>({
  fieldNames,
  onSubmit,
  onComplete,
  children,
}: VerifiedFormProps<Values>) {
  const buildSubmitErrors = useSubmitErrors();
  const [verification, setVerification] = useState<Schema<'Verification'>>();

  const returnToForm = () => setVerification(undefined);
  usePreventRemove(verification !== undefined, returnToForm);

  async function startVerification(values: Values) {
    try {
      setVerification(await onSubmit(values));
      return undefined;
    } catch (error) {
      return buildSubmitErrors(error, fieldNames);
    }
  }

  return (
    <Form<Values> onSubmit={startVerification} subscription={{}}>
      {() =>
        verification ? (
          <OtpScreen
            verification={verification}
            onComplete={onComplete}
            onRestart={returnToForm}
          />
        ) : (
          children
        )
      }
    </Form>
  );
}
