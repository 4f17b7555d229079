import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { PushToken } from '../notifications';

export interface PushChannel {
  /** Makes the channel report its token. Call it only with the permission granted. */
  requestToken(): Promise<void>;
}

/** APNs. iOS displays the alerts itself. Android uses pushChannel.android.ts. */
export function createPushChannel(
  onToken: (pushToken: PushToken) => void
): PushChannel {
  PushNotificationIOS.addEventListener('register', (token) =>
    onToken({ provider: 'apns', token })
  );

  return {
    // With the permission already granted, this only registers with APNs.
    async requestToken() {
      await PushNotificationIOS.requestPermissions();
    },
  };
}
