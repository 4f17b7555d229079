import AsyncStorage from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import type { Services } from '../services';
import { createApiTransport } from './apiTransport';
import { unavailableBilling } from './billing';
import { createBiometrics } from './biometrics';
import { startCrashReporter } from './crashReporter';
import { credentialStore } from './credentialStore';
import { DatePicker } from './DatePicker';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPhotos } from './photos';
import { createShareSheet, deleteSharedFiles } from './share';
import {
  clipboard,
  haptics,
  links,
  locale,
  random,
  readDeviceInfo,
} from './system';

/** Call it once, from the entry point: it installs process-wide listeners. */
export function createNativeServices(apiUrl: string): Services {
  const crashReporter = startCrashReporter(Config.SENTRY_DSN);
  const { runWithSystemUi, ...lifecycle } = createLifecycle();
  deleteSharedFiles().catch(crashReporter.captureError);

  return {
    api: createApiTransport(apiUrl),
    billing: unavailableBilling,
    biometrics: createBiometrics(runWithSystemUi),
    clipboard,
    clock: { now: Date.now },
    crashReporter,
    credentialStore,
    DatePicker,
    deviceInfo: readDeviceInfo(),
    haptics,
    lifecycle,
    links,
    locale,
    network: createNetwork(),
    notifications: createNotifications(AsyncStorage, runWithSystemUi),
    photos: createPhotos(runWithSystemUi),
    random,
    share: createShareSheet(runWithSystemUi),
    // The default instance excludes its directory from iCloud backups.
    storage: AsyncStorage,
  };
}
