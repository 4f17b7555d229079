import { version } from '../../package.json';
import type { KeyValueStore, Photo, Services } from '../../src/services';
import { createFakeBilling } from './billing';
import { createFakeBiometrics } from './biometrics';
import {
  getDeviceTime,
  subscribeToField,
  SYSTEM_SETTINGS_URL,
  type SimulatedDevice,
} from './device';
import { createFakeNotifications } from './notifications';
import { addOfflineSwitch } from './offlineTransport';
import { createFakePhotos, type PhotoSource } from './photos';

/** The parts that differ between the browser preview and Jest. */
interface FakeEnvironment extends Pick<
  Services,
  'api' | 'credentialStore' | 'DatePicker' | 'storage'
> {
  biometricKeyStore: KeyValueStore;
  createPhoto(source: PhotoSource): Photo;
}

export function createFakeServices(
  device: SimulatedDevice,
  environment: FakeEnvironment
): Services {
  const { records } = device;
  return {
    api: addOfflineSwitch(environment.api, device),
    billing: createFakeBilling(device),
    biometrics: createFakeBiometrics(device, environment.biometricKeyStore),
    clipboard: { copyText: (text) => device.update({ clipboardText: text }) },
    clock: { now: () => getDeviceTime(device) },
    crashReporter: {
      captureError: (error) => records.capturedErrors.push(error),
      recordNavigation: (routeName) => records.routeNames.push(routeName),
    },
    credentialStore: environment.credentialStore,
    DatePicker: environment.DatePicker,
    deviceInfo: {
      platform: 'android',
      modelName: 'Pixel 9',
      appVersion: version,
      buildNumber: '1',
      getDeviceId: async () => device.getState().deviceId,
    },
    haptics: { trigger: (effect) => records.hapticEffects.push(effect) },
    lifecycle: {
      getStatus: () => device.getState().appStatus,
      subscribe: (listener) => subscribeToField(device, 'appStatus', listener),
    },
    links: {
      openUrl: async (url) => device.update({ openedUrl: url }),
      openSettings: async () =>
        device.update({ openedUrl: SYSTEM_SETTINGS_URL }),
    },
    locale: {
      getLanguageTags: () => [device.getState().languageTag],
      getCountryCode: () => device.getState().languageTag.slice(-2),
    },
    network: {
      isOnline: () => device.getState().isOnline,
      subscribe: (listener) => subscribeToField(device, 'isOnline', listener),
    },
    notifications: createFakeNotifications(device),
    photos: createFakePhotos(device, environment.createPhoto),
    random: {
      getBytes: (byteCount) =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    share: {
      async shareText(text) {
        device.update({ sharedText: text });
        return 'shared';
      },
      async shareFile(file) {
        records.sharedFiles.push(file);
        return 'shared';
      },
      async deleteSharedFiles() {
        records.sharedFiles = [];
      },
    },
    storage: environment.storage,
  };
}
