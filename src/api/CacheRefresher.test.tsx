import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, TestServerError } from '../../dev/testing';

describe('CacheRefresher', () => {
  it.each(['ready', 'account_changed'])(
    'refetches Home on the event %s',
    async (type) => {
      const { server } = await renderApp();
      const countRequests = () => server.getRequests('get', '/home').length;
      const previousCount = countRequests();

      await act(async () => server.emit({ type }));

      await waitFor(() => expect(countRequests()).toBe(previousCount + 1));
    }
  );

  it('refetches Home when the network returns', async () => {
    const { server, device } = await renderApp();
    const countRequests = () => server.getRequests('get', '/home').length;
    await act(async () => device.update({ isOnline: false }));
    const previousCount = countRequests();

    await act(async () => device.update({ isOnline: true }));

    await waitFor(() => expect(countRequests()).toBe(previousCount + 1));
  });

  it('signs out when the socket closes because the session is revoked', async () => {
    const { server } = await renderApp();
    const refuseToken = () => {
      throw new TestServerError(401, 'unauthorized');
    };
    server.on('get', '/me', refuseToken);
    server.on('post', '/tokens/refresh', refuseToken);

    await act(async () => server.closeSockets());

    expect(
      await screen.findByText(
        'This phone has been signed out. Sign in again to continue.'
      )
    ).toBeOnTheScreen();
  });
});
