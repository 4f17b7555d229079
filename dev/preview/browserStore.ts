import type { KeyValueStore } from '../../src/services';

export const DEVICE_STATE_KEY = 'device';
export const CREDENTIAL_PREFIX = 'keychain:';
export const STORAGE_PREFIX = 'storage:';
export const BIOMETRIC_KEY_PREFIX = 'biometrics:';

/** A store of the localStorage items whose keys start with `prefix`. */
export function createBrowserStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    async clear() {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key));
    },
  };
}
