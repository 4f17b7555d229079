export interface Clock {
  /** The device's time in milliseconds since the Unix epoch. */
  now(): number;
}

export interface RandomSource {
  /** Returns cryptographically secure random bytes. */
  getBytes(byteCount: number): Uint8Array;
}

export interface Clipboard {
  copyText(text: string): void;
}

export type HapticEffect = 'keyPress' | 'selection' | 'success' | 'error';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  /** The model as users know it, such as "Pixel 9". */
  modelName: string;
  appVersion: string;
  buildNumber: string;
  /** Resolves to an identifier that survives a reinstall. */
  getDeviceId(): Promise<string>;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code of the device's region. */
  getCountryCode(): string;
}

export interface CrashReporter {
  captureError(error: unknown): void;
  /** Adds a breadcrumb. Route parameters are never reported. */
  recordNavigation(routeName: string): void;
}
