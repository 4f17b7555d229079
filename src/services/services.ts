import type { ComponentType } from 'react';
import type { ApiTransport } from './api';
import type { BillingService } from './billing';
import type { Biometrics } from './biometrics';
import type { DatePickerProps } from './datePicker';
import type { AppLifecycle } from './lifecycle';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { ShareSheet } from './share';
import type { KeyValueStore } from './storage';
import type {
  Clipboard,
  Clock,
  CrashReporter,
  DeviceInfo,
  DeviceLocale,
  Haptics,
  Links,
  RandomSource,
} from './system';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  api: ApiTransport;
  billing: BillingService;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  /** The keychain. On iOS its items survive an uninstall. */
  credentialStore: KeyValueStore;
  DatePicker: ComponentType<DatePickerProps>;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  locale: DeviceLocale;
  network: Network;
  notifications: Notifications;
  photos: Photos;
  random: RandomSource;
  share: ShareSheet;
  /** Unencrypted storage, which an uninstall deletes. */
  storage: KeyValueStore;
}
