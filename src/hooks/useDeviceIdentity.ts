import { useCallback } from 'react';

import { useServices } from '../services';

const MAX_DEVICE_NAME_LENGTH = 80;

/** Returns a function that gives the fields with which a new session names this device. */
export function useDeviceIdentity() {
  const { deviceInfo } = useServices();
  return useCallback(
    async () => ({
      deviceId: await deviceInfo.getDeviceId(),
      deviceName: deviceInfo.modelName.slice(0, MAX_DEVICE_NAME_LENGTH),
    }),
    [deviceInfo]
  );
}
