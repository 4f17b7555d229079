import type { PermissionStatus, Unsubscribe } from './common';

export interface PushToken {
  provider: 'apns' | 'fcm';
  token: string;
}

/** The custom string fields of a push message. */
export type NotificationData = Record<string, string>;

/** Receives and displays push messages, in the foreground and the background. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<Exclude<PermissionStatus, 'undetermined'>>;
  /**
   * Registers for push and reports the token, again whenever it changes. It
   * reports nothing on a device or build without push.
   */
  subscribeToPushToken(listener: (pushToken: PushToken) => void): Unsubscribe;
  /**
   * Reports each pressed notification. The latest press without a listener,
   * such as the one that launched the app, goes to the next subscriber.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
  /** Removes the app's notifications from the system's notification list. */
  dismissAll(): Promise<void>;
}
