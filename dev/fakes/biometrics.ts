import { base64 } from '@scure/base';
import type { Biometrics, KeyValueStore } from '../../src/services';
import type { SimulatedDevice } from './device';

const PRIVATE_KEY_ITEM = 'biometricPrivateKey';
const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

function encodeBase64(buffer: ArrayBuffer): string {
  return base64.encode(new Uint8Array(buffer));
}

/** Signs with a real RSA key, so the server verifies it as it does a phone's. */
export function createFakeBiometrics(
  device: SimulatedDevice,
  keyStore: KeyValueStore
): Biometrics {
  return {
    async getBiometryType() {
      return device.getState().biometryType;
    },
    async createKey() {
      const { subtle } = crypto;
      const keyPair = await subtle.generateKey(ALGORITHM, true, ['sign']);
      const privateKey = await subtle.exportKey('pkcs8', keyPair.privateKey);
      await keyStore.setItem(PRIVATE_KEY_ITEM, encodeBase64(privateKey));
      return encodeBase64(await subtle.exportKey('spki', keyPair.publicKey));
    },
    deleteKey: () => keyStore.removeItem(PRIVATE_KEY_ITEM),
    async signMessage(message) {
      const { biometryType, isBiometricMatch } = device.getState();
      const encodedKey = await keyStore.getItem(PRIVATE_KEY_ITEM);
      if (!biometryType || !isBiometricMatch || !encodedKey) {
        return null;
      }
      const privateKey = await crypto.subtle.importKey(
        'pkcs8',
        Uint8Array.from(base64.decode(encodedKey)),
        ALGORITHM,
        false,
        ['sign']
      );
      const messageBytes = new TextEncoder().encode(message);
      return encodeBase64(
        await crypto.subtle.sign(ALGORITHM, privateKey, messageBytes)
      );
    },
  };
}
