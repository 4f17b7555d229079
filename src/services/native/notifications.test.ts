import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';
import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);
jest.mock('./notificationPresses');
jest.mock('@react-native-community/push-notification-ios', () => {
  let reportToken: (token: string) => void;
  return {
    addEventListener: (_type: string, listener: typeof reportToken) =>
      (reportToken = listener),
    requestPermissions: jest.fn(async () => reportToken('a1b2')),
  };
});

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
}

function startNotifications(
  authorizationStatus: AuthorizationStatus,
  platform: 'ios' | 'android' = 'ios',
  version = 35
) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  setAuthorization(authorizationStatus);
  return createNotifications(createMemoryStore(), (task) => task());
}

describe('permission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('reports the iOS status %d as %s', async (status, expected) => {
    expect(await startNotifications(status).getPermission()).toBe(expected);
  });

  it('is undetermined on Android before the first prompt', async () => {
    const notifications = startNotifications(
      AuthorizationStatus.DENIED,
      'android'
    );

    expect(await notifications.getPermission()).toBe('undetermined');
  });

  it('is denied on Android after a refused prompt', async () => {
    const notifications = startNotifications(
      AuthorizationStatus.DENIED,
      'android'
    );

    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.getPermission()).toBe('denied');
  });

  it('is denied on Android 12, which has no prompt', async () => {
    const notifications = startNotifications(
      AuthorizationStatus.DENIED,
      'android',
      32
    );

    expect(await notifications.getPermission()).toBe('denied');
  });
});

describe('APNs token', () => {
  it('is reported once the user grants the permission', async () => {
    const notifications = startNotifications(
      AuthorizationStatus.NOT_DETERMINED
    );
    const pushToken = new Promise((resolve) =>
      notifications.subscribeToPushToken(resolve)
    );

    setAuthorization(AuthorizationStatus.AUTHORIZED);
    await notifications.requestPermission();

    expect(await pushToken).toEqual({ provider: 'apns', token: 'a1b2' });
  });

  it('is not requested before that, which would show the prompt', async () => {
    const notifications = startNotifications(
      AuthorizationStatus.NOT_DETERMINED
    );

    notifications.subscribeToPushToken(jest.fn());
    await new Promise<void>((resolve) => setImmediate(resolve));

    expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
  });
});
