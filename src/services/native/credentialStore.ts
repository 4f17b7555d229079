import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore } from '../storage';

// Other libraries keep items in the same keychain, such as the device ID.
const SERVICE_PREFIX = 'app.florin.';

export const credentialStore: KeyValueStore = {
  async getItem(key) {
    const item = await getGenericPassword({ service: SERVICE_PREFIX + key });
    return item ? item.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`keychain refused to store key=${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: SERVICE_PREFIX + key });
  },
  async clear() {
    const services = await getAllGenericPasswordServices({ skipUIAuth: true });
    await Promise.all(
      services
        .filter((service) => service.startsWith(SERVICE_PREFIX))
        .map((service) => resetGenericPassword({ service }))
    );
  },
};
