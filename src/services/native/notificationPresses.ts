import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData, Notifications } from '../notifications';

function getStringFields({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(data).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string'
    )
  );
}

/** Call it once, before the app renders, so that no press is missed. */
export function observePresses(): Notifications['subscribeToPresses'] {
  const listeners = new Set<(data: NotificationData) => void>();
  let undeliveredData: NotificationData | undefined;
  let latestNotificationId: string | undefined;

  function deliverPress(notification: Notification) {
    // A launching press arrives both as an event and as the initial notification.
    if (notification.id === latestNotificationId) {
      return;
    }
    latestNotificationId = notification.id;
    const data = getStringFields(notification);
    undeliveredData = listeners.size === 0 ? data : undefined;
    listeners.forEach((listener) => listener(data));
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => initial && deliverPress(initial.notification));
  }

  return (listener) => {
    listeners.add(listener);
    if (undeliveredData) {
      const data = undeliveredData;
      undeliveredData = undefined;
      listener(data);
    }
    return () => listeners.delete(listener);
  };
}
