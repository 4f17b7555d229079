import { act, waitFor } from '@testing-library/react-native';

import { renderApp, unlockApp } from '../../../dev/testing';
import { navigationRef } from '../../navigation/navigationRef';

const TARGET_ID = '01943e5c-0000-7000-8000-0000000000b1';

it.each([
  [
    'three_d_secure',
    { name: 'ThreeDSecure', params: { challengeId: TARGET_ID } },
  ],
  [
    'money_received',
    { name: 'TransactionDetail', params: { transactionId: TARGET_ID } },
  ],
  ['card_shipped', { name: 'Cards' }],
  ['budget_alert', { name: 'Budget' }],
  ['topic_of_a_newer_server', { name: 'Home' }],
])(
  'opens the screen for a pressed %s notification',
  async (topic, expectedRoute) => {
    const { device } = await renderApp();

    await act(async () =>
      device.update({ pressedNotification: { topic, targetId: TARGET_ID } })
    );

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  }
);

it('opens a notification pressed while locked after unlocking', async () => {
  await renderApp({
    session: 'locked',
    device: { pressedNotification: { topic: 'budget_alert' } },
  });

  await unlockApp();

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()?.name).toBe('Budget')
  );
});

it('registers a token that the system replaces', async () => {
  const { device, server } = await renderApp({
    device: { notificationPermission: 'granted' },
  });

  act(() => device.update({ deviceId: 'new-token' }));

  await waitFor(() =>
    expect(server.getRequests('put', '/push-token').at(-1)?.body.token).toBe(
      'new-token'
    )
  );
});
