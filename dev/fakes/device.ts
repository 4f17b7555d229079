import type {
  AppStatus,
  BiometryType,
  HapticEffect,
  NotificationData,
  PermissionStatus,
  Photo,
  SharedFile,
  Unsubscribe,
} from '../../src/services';

export interface DeviceState {
  deviceId: string;
  /** The user of the latest `GET /me` reply, on whom the simulator panel acts. */
  currentUserId: string | null;
  isOnline: boolean;
  appStatus: AppStatus;
  /** Added to the real time. */
  clockOffsetMs: number;
  languageTag: string;
  biometryType: BiometryType | null;
  isBiometricMatch: boolean;
  isCameraAllowed: boolean;
  isPickerCancelled: boolean;
  notificationPermission: PermissionStatus;
  /** The answer that the user gives to the notification prompt. */
  isNotificationPromptAccepted: boolean;
  /** Set it to press a notification. The fake clears it on delivery. */
  pressedNotification: NotificationData | null;
  billingOutcome: 'succeeded' | 'cancelled' | 'failed' | 'unavailable';
  /** The simulated store account's purchase. */
  storeReceipt: string | null;
  clipboardText: string | null;
  sharedText: string | null;
  openedUrl: string | null;
}

/** Calls that leave no state on the device, recorded for assertions. */
export interface DeviceRecords {
  capturedErrors: unknown[];
  deletedPhotos: Photo[];
  hapticEffects: HapticEffect[];
  routeNames: string[];
  sharedFiles: SharedFile[];
}

/** The simulated phone behind the fakes. Tests and the simulator panel control it. */
export interface SimulatedDevice {
  records: DeviceRecords;
  getState(): DeviceState;
  update(changes: Partial<DeviceState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** The value of `openedUrl` after the app opens the system settings. */
export const SYSTEM_SETTINGS_URL = 'app-settings:';

const DEFAULT_STATE: DeviceState = {
  deviceId: 'simulated-device',
  currentUserId: null,
  isOnline: true,
  appStatus: 'active',
  clockOffsetMs: 0,
  languageTag: 'en-GB',
  biometryType: 'face',
  isBiometricMatch: true,
  isCameraAllowed: true,
  isPickerCancelled: false,
  notificationPermission: 'undetermined',
  isNotificationPromptAccepted: true,
  pressedNotification: null,
  billingOutcome: 'succeeded',
  storeReceipt: null,
  clipboardText: null,
  sharedText: null,
  openedUrl: null,
};

export function createSimulatedDevice(
  initialState: Partial<DeviceState> = {}
): SimulatedDevice {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set<() => void>();

  return {
    records: {
      capturedErrors: [],
      deletedPhotos: [],
      hapticEffects: [],
      routeNames: [],
      sharedFiles: [],
    },
    getState: () => state,
    update(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` whenever the field `key` of the device state changes. */
export function subscribeToField<Key extends keyof DeviceState>(
  device: SimulatedDevice,
  key: Key,
  listener: (value: DeviceState[Key]) => void
): Unsubscribe {
  let previousValue = device.getState()[key];
  return device.subscribe(() => {
    const value = device.getState()[key];
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}

export function getDeviceTime(device: SimulatedDevice): number {
  return Date.now() + device.getState().clockOffsetMs;
}
