import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../common';
import type { Notifications, PushToken } from '../notifications';
import type { KeyValueStore } from '../storage';
import type { SystemUiRunner } from './lifecycle';
import { observePresses } from './notificationPresses';
import { createPushChannel } from './pushChannel';

const PROMPT_SHOWN_KEY = 'notificationPromptShown';
const ANDROID_PROMPT_MIN_API_LEVEL = 33;

function isGranted(status: AuthorizationStatus): boolean {
  return (
    status === AuthorizationStatus.AUTHORIZED ||
    status === AuthorizationStatus.PROVISIONAL
  );
}

export function createNotifications(
  storage: KeyValueStore,
  runWithSystemUi: SystemUiRunner
): Notifications {
  const tokenListeners = new Set<(pushToken: PushToken) => void>();
  const channel = createPushChannel((pushToken) =>
    tokenListeners.forEach((listener) => listener(pushToken))
  );

  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (isGranted(authorizationStatus)) {
      return 'granted';
    }
    // Android reports a permission that was never requested as denied.
    const canPrompt =
      Platform.OS === 'android'
        ? Platform.Version >= ANDROID_PROMPT_MIN_API_LEVEL &&
          !(await storage.getItem(PROMPT_SHOWN_KEY))
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return canPrompt ? 'undetermined' : 'denied';
  }

  async function registerForPush() {
    if ((await getPermission()) === 'granted') {
      // Push is optional. Registration fails offline or without Google Play
      // services, and the next subscriber tries again.
      await channel.requestToken().catch(() => undefined);
    }
  }

  return {
    getPermission,
    async requestPermission() {
      const { authorizationStatus } = await runWithSystemUi(() =>
        notifee.requestPermission()
      );
      await storage.setItem(PROMPT_SHOWN_KEY, 'true');
      registerForPush();
      return isGranted(authorizationStatus) ? 'granted' : 'denied';
    },
    subscribeToPushToken(listener) {
      tokenListeners.add(listener);
      registerForPush();
      return () => tokenListeners.delete(listener);
    },
    subscribeToPresses: observePresses(),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}
