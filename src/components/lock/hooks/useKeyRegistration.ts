import { useState } from 'react';

import { type ApiError, convertToApiError } from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useApiClient } from '../../../hooks/useApiClient';
import { saveCredential } from '../../../security/credentials';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store/hooks';
import { type FirstKeys, registerFirstKeys } from '../../../store/keyThunks';
import { signOut } from '../../../store/sessionThunks';

type Registration = { keys: FirstKeys } & (
  | { status: 'saving' }
  | { status: 'failed'; error: ApiError }
  | { status: 'verifying'; verification: Schema<'Verification'> }
);

/** Registers the first keys, with a new one-time code when the enrollment token has expired. */
export function useKeyRegistration() {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const { credentialStore } = useServices();
  const [registration, setRegistration] = useState<Registration>();

  async function handleFailure(keys: FirstKeys, error: ApiError) {
    if (error.code === 'keys_already_registered') {
      // The app was killed between the registration and the keychain write.
      await dispatch(signOut('forgotCode'));
    } else {
      setRegistration({ keys, status: 'failed', error });
    }
  }

  async function requestOneTimeCode(keys: FirstKeys) {
    try {
      const verification = await client.send<Schema<'Verification'>>({
        method: 'POST',
        path: '/confirmation-keys/enrollment',
      });
      setRegistration({ keys, status: 'verifying', verification });
    } catch (cause) {
      await handleFailure(keys, convertToApiError(cause));
    }
  }

  async function registerKeys(keys: FirstKeys) {
    setRegistration({ keys, status: 'saving' });
    try {
      await dispatch(registerFirstKeys(keys));
    } catch (cause) {
      const error = convertToApiError(cause);
      if (error.code === 'enrollment_expired') {
        await requestOneTimeCode(keys);
      } else {
        await handleFailure(keys, error);
      }
    }
  }

  async function resumeRegistration(keys: FirstKeys, enrollmentToken = '') {
    await saveCredential(credentialStore, 'enrollmentToken', enrollmentToken);
    await registerKeys(keys);
  }

  return {
    registration,
    registerKeys,
    resumeRegistration,
    cancelRegistration: () => setRegistration(undefined),
  };
}
