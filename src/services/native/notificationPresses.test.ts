import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { observePresses } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);

const NOTIFICATION = {
  id: 'notification-1',
  data: { topic: 'three_d_secure', aps: { sound: 'default' } },
};

function emitEvent(type: EventType) {
  const listener = jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0];
  listener?.({ type, detail: { notification: NOTIFICATION } });
}

it('reports the string fields of a pressed notification', () => {
  const listener = jest.fn();
  observePresses()(listener);

  emitEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[{ topic: 'three_d_secure' }]]);
});

it('ignores a dismissed notification', () => {
  const listener = jest.fn();
  observePresses()(listener);

  emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('gives an earlier press to the first subscriber only', () => {
  const subscribe = observePresses();
  const firstListener = jest.fn();
  const secondListener = jest.fn();
  emitEvent(EventType.PRESS);

  subscribe(firstListener);
  subscribe(secondListener);

  expect(firstListener).toHaveBeenCalledTimes(1);
  expect(secondListener).not.toHaveBeenCalled();
});

it('reports the press that launched the Android app once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const initialNotification = Promise.resolve({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });
  jest
    .mocked(notifee.getInitialNotification)
    .mockReturnValue(initialNotification);
  const listener = jest.fn();
  observePresses()(listener);

  await initialNotification;
  emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});
