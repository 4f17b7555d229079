import { useEffect, useState } from 'react';

import { type BiometryType, useServices } from '../services';
import { useAppStatus } from './useAppStatus';

/** The enrolled sensor: null without one, undefined until the device answers. */
export function useBiometryType(): BiometryType | null | undefined {
  const { biometrics } = useServices();
  const appStatus = useAppStatus();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  // The enrolment can change in the system settings while the app is away.
  useEffect(() => {
    if (appStatus === 'active') {
      biometrics.getBiometryType().then(setBiometryType);
    }
  }, [appStatus, biometrics]);

  return biometryType;
}
