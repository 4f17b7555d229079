import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';
import type { SystemUiRunner } from './lifecycle';

const BIOMETRY_TYPES = {
  FaceID: 'face',
  TouchID: 'fingerprint',
  Biometrics: 'generic',
} as const;

export function createBiometrics(runWithSystemUi: SystemUiRunner): Biometrics {
  // The device passcode must not stand in for the app's own security code.
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

  return {
    async getBiometryType() {
      const { available, biometryType } = await sensor.isSensorAvailable();
      return available && biometryType ? BIOMETRY_TYPES[biometryType] : null;
    },
    async createKey() {
      const { publicKey } = await sensor.createKeys();
      return publicKey;
    },
    async deleteKey() {
      await sensor.deleteKeys();
    },
    async signMessage(message, { title, cancelLabel }) {
      try {
        const { signature } = await runWithSystemUi(() =>
          sensor.createSignature({
            payload: message,
            promptMessage: title,
            cancelButtonText: cancelLabel,
          })
        );
        return signature ?? null;
      } catch {
        // A lockout, a denied Face ID permission and a key invalidated by a new
        // enrolment all reject, and all fall back to the security code.
        return null;
      }
    },
  };
}
