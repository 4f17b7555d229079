import type { Notifications } from '../../src/services';
import { subscribeToField, type SimulatedDevice } from './device';

export function createFakeNotifications(
  device: SimulatedDevice
): Notifications {
  return {
    async getPermission() {
      return device.getState().notificationPermission;
    },
    async requestPermission() {
      const { notificationPermission, isNotificationPromptAccepted } =
        device.getState();
      if (notificationPermission !== 'undetermined') {
        return notificationPermission;
      }
      const answer = isNotificationPromptAccepted ? 'granted' : 'denied';
      device.update({ notificationPermission: answer });
      return answer;
    },
    subscribeToPushToken(listener) {
      const reportToken = (token: string) =>
        listener({ provider: 'fcm', token });
      reportToken(device.getState().deviceId);
      return subscribeToField(device, 'deviceId', reportToken);
    },
    subscribeToPresses(listener) {
      function deliverPress() {
        const { pressedNotification } = device.getState();
        if (pressedNotification) {
          device.update({ pressedNotification: null });
          listener(pressedNotification);
        }
      }
      deliverPress();
      return device.subscribe(deliverPress);
    },
    async dismissAll() {
      device.update({ pressedNotification: null });
    },
  };
}
