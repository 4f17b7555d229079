import notifee from '@notifee/react-native';
import { getApps } from '@react-native-firebase/app';
import {
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { createPushChannel } from './pushChannel.android';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{ name: '[DEFAULT]' }]),
}));
jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: jest.fn(),
  getToken: async () => 'fcm-token',
  onMessage: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));
jest.mock('./system', () => ({ locale: { getLanguageTags: () => ['fr-FR'] } }));

async function receiveInBackground(data: RemoteMessage['data']) {
  createPushChannel(jest.fn());
  const handler = jest.mocked(setBackgroundMessageHandler).mock.lastCall?.[1];
  await handler?.({ data } as RemoteMessage);
}

beforeEach(() => jest.clearAllMocks());

it('reports the FCM token', async () => {
  const onToken = jest.fn();

  await createPushChannel(onToken).requestToken();

  expect(onToken).toHaveBeenCalledWith({ provider: 'fcm', token: 'fcm-token' });
});

it('reports no token in a build without Firebase settings', async () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  const onToken = jest.fn();

  await createPushChannel(onToken).requestToken();

  expect(onToken).not.toHaveBeenCalled();
});

it('displays a data message with its custom fields', async () => {
  await receiveInBackground({ title: 'Florin', body: 'Approve', topic: 'x' });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Florin',
      body: 'Approve',
      data: { topic: 'x' },
    })
  );
});

it("names the channel in the system's language", async () => {
  await receiveInBackground({ title: 'Florin', body: 'Approve' });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Activité du compte' })
  );
});

it('displays nothing for a message without text', async () => {
  await receiveInBackground({ topic: 'x' });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
