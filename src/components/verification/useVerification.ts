import { useState } from 'react';

import { type ApiError, convertToApiError } from '../../api/errors';
import type { Schema } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';
import { useServices } from '../../services';

export type VerificationHandler = (
  result: Schema<'VerificationResult'>
) => void | Promise<void>;

/** Steps through the one-time codes of a verification. The codes stay out of Redux. */
export function useVerification(
  firstStep: Schema<'Verification'>,
  onComplete: VerificationHandler
) {
  const client = useApiClient();
  const { haptics } = useServices();
  const [verification, setVerification] = useState(firstStep);
  const [error, setError] = useState<ApiError>();
  const [isBusy, setIsBusy] = useState(false);
  const verificationId = verification.id;

  /** Resolves to the error of `send`, or to undefined after a success. */
  async function runRequest(send: () => Promise<void>) {
    setIsBusy(true);
    setError(undefined);
    const failure = await send().then(() => undefined, convertToApiError);
    if (failure) {
      haptics.trigger('error');
    }
    setError(failure);
    setIsBusy(false);
    return failure;
  }

  function verifyCode(code: string) {
    return runRequest(async () => {
      const result = await client.send<Schema<'VerificationResult'>>({
        method: 'POST',
        path: '/otp/verify',
        body: { verificationId, code },
      });
      if (result.next) {
        setVerification(result.next);
      } else {
        await onComplete(result);
      }
    });
  }

  function resendCode() {
    const body = { verificationId };
    return runRequest(async () =>
      setVerification(
        await client.send({ method: 'POST', path: '/otp/resend', body })
      )
    );
  }

  /** Throws, so that the caller can show the error beside its own field. */
  async function changeDestination(destination: string) {
    const body = { verificationId, destination };
    setVerification(
      await client.send({ method: 'PUT', path: '/otp/destination', body })
    );
    setError(undefined);
  }

  return {
    verification,
    error,
    isBusy,
    verifyCode,
    resendCode,
    changeDestination,
  };
}
