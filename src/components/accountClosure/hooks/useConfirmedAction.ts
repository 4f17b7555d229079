import { useState } from 'react';

import {
  type ConfirmedRequest,
  useConfirmation,
} from '../../../hooks/useConfirmation';
import { useErrorMessage } from '../../../hooks/useErrorMessage';

/** Sends a protected request and holds its busy and error state. */
export function useConfirmedAction<Data>() {
  const { sendConfirmed, biometricIcon } = useConfirmation();
  const describeError = useErrorMessage();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(
    request: ConfirmedRequest,
    onSuccess: (data: Data) => void | Promise<void>
  ) {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const outcome = await sendConfirmed<Data>(request);
      if (outcome.status === 'sent') {
        await onSuccess(outcome.data);
      }
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    setIsBusy(false);
  }

  return { runAction, isBusy, errorMessage, biometricIcon };
}
