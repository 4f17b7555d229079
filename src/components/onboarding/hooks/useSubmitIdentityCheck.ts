import { api } from '../../../api/api';
import type { Schema } from '../../../api/types';
import { useApiClient } from '../../../hooks/useApiClient';
import { type Photo, useServices } from '../../../services';
import { useAppDispatch } from '../../../store/hooks';
import { userReceived } from '../../../store/offlineCacheSlice';

const UPLOAD_TIMEOUT_MS = 120_000;

export type IdentityDetails = Omit<
  Schema<'IdentityCheckForm'>,
  'documentPhoto' | 'selfie'
>;

/** Returns a function that uploads the identity check. It throws an `ApiError`. */
export function useSubmitIdentityCheck() {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const { photos } = useServices();

  return async (
    details: IdentityDetails,
    documentPhoto: Photo,
    selfie: Photo
  ) => {
    const form = new FormData();
    for (const [name, value] of Object.entries(details)) {
      if (value) {
        form.append(name, value);
      }
    }
    await photos.appendToForm(form, 'documentPhoto', documentPhoto);
    await photos.appendToForm(form, 'selfie', selfie);
    try {
      const user = await client.send<Schema<'Me'>>({
        method: 'POST',
        path: '/kyc',
        body: form,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      dispatch(userReceived(user));
    } finally {
      // After a lost reply, the user's status tells whether the upload arrived.
      dispatch(api.util.invalidateTags(['User']));
    }
  };
}
