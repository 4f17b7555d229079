import notifee, { AndroidImportance } from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import {
  getMessaging,
  getToken,
  onMessage,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { i18n } from '../../locales/i18n';
import { resolveLanguage } from '../../locales/language';
import { colors } from '../../theme';
import type { PushToken } from '../notifications';
import type { PushChannel } from './pushChannel';
import { locale } from './system';

async function displayMessage({ data = {} }: RemoteMessage): Promise<void> {
  const { title, body, ...customData } = data;
  if (typeof title !== 'string' || typeof body !== 'string') {
    return;
  }
  // The channel name appears in the system settings, so it follows their language.
  const t = i18n.getFixedT(resolveLanguage(locale.getLanguageTags()[0] ?? ''));
  const channelId = await notifee.createChannel({
    id: 'account',
    name: t('system.notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    title,
    body,
    data: customData,
    android: {
      channelId,
      color: colors.accent,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

/** FCM. The server sends data messages, which Notifee displays. */
export function createPushChannel(
  onToken: (pushToken: PushToken) => void
): PushChannel {
  // A build without google-services.json has no Firebase app, and so no push.
  if (getApps().length === 0) {
    return { async requestToken() {} };
  }

  const messaging = getMessaging();
  const reportToken = (token: string) => onToken({ provider: 'fcm', token });
  onTokenRefresh(messaging, reportToken);
  onMessage(messaging, displayMessage);
  setBackgroundMessageHandler(messaging, displayMessage);

  return { requestToken: async () => reportToken(await getToken(messaging)) };
}
