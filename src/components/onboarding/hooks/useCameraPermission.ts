import { useEffect, useState } from 'react';

import { useAppStatus } from '../../../hooks/useAppStatus';
import { type PermissionStatus, useServices } from '../../../services';

/** Asks for the camera when mounted, and again on return from the background, where the user can allow it. */
export function useCameraPermission(): PermissionStatus {
  const { photos } = useServices();
  const isInBackground = useAppStatus() === 'background';
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (!isInBackground) {
      photos
        .requestCameraPermission()
        .then(setStatus, () => setStatus('denied'));
    }
  }, [isInBackground, photos]);

  return status;
}
