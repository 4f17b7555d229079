import { base64 } from '@scure/base';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  enterCode,
  renderApp,
  restartApp,
  type TestEnvironment,
  TestServerError,
  TestServerTimeout,
  unlockApp,
} from '../dev/testing';
import {
  buildSessionGrant,
  buildUser,
  TEST_OTP,
  TEST_PASSWORD,
} from '../dev/testServer/routes/onboarding';

const findButton = (name: string) => screen.findByRole('button', { name });

/** Renders the app and waits until its cache is on disk. */
async function renderWithCachedHome(): Promise<TestEnvironment> {
  const environment = await renderApp();
  await screen.findByText('Hello, Camille');
  await waitFor(() =>
    expect(
      environment.storage.items.get('sessionData')?.length
    ).toBeGreaterThan(1000)
  );
  return environment;
}

async function signOutFromLockScreen(environment: TestEnvironment) {
  await restartApp(environment);
  fireEvent.press(await findButton('Forgot your code?'));
  fireEvent.press(await findButton('Sign in again'));
  await screen.findByText('Sign in to choose a new code.');
}

describe('session', () => {
  it('shows Welcome on a first start', async () => {
    await renderApp({ session: 'signedOut' });

    expect(await findButton('Open account')).toBeOnTheScreen();
  });

  it('clears a keychain that survived an uninstall and shows Welcome', async () => {
    const environment = await renderApp({ session: 'locked' });
    await environment.storage.clear();

    await restartApp(environment);

    expect(await findButton('Open account')).toBeOnTheScreen();
    expect([...environment.credentialStore.items]).toEqual([]);
  });

  it('shows cached Home after an offline start', async () => {
    const environment = await renderWithCachedHome();
    await act(async () => environment.device.update({ isOnline: false }));

    await restartApp(environment);
    await unlockApp();

    expect(screen.getByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('stays signed in with cached data when the refresh times out', async () => {
    const environment = await renderWithCachedHome();
    const { server } = environment;
    const refuseToken = () => {
      throw new TestServerError(401, 'unauthorized');
    };
    server.on('get', '/me', refuseToken);
    server.on('get', '/home', refuseToken);
    server.on('post', '/tokens/refresh', () => {
      throw new TestServerTimeout();
    });

    await restartApp(environment);
    await unlockApp();

    expect(server.getRequests('post', '/tokens/refresh')).not.toEqual([]);
    expect(screen.getByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('writes no readable personal data to disk', async () => {
    const { storage } = await renderWithCachedHome();

    const stored = storage.items.get('sessionData')!;

    expect(String.fromCharCode(...base64.decode(stored))).not.toContain(
      'Camille'
    );
  });

  it('leaves nothing of the user on disk after sign-out', async () => {
    const environment = await renderWithCachedHome();

    await signOutFromLockScreen(environment);

    expect([...environment.credentialStore.items]).toEqual([]);
    expect([...environment.storage.items.keys()]).toEqual(['installed']);
  });

  it('revokes the session on the server on sign-out', async () => {
    const environment = await renderWithCachedHome();

    await signOutFromLockScreen(environment);

    const [request] = environment.server.getRequests('post', '/signout');
    expect(request?.body).toEqual({ accessToken: 'test-access-token' });
  });

  it('revokes a session that ended offline once the device is online', async () => {
    const environment = await renderWithCachedHome();
    await act(async () => environment.device.update({ isOnline: false }));
    await signOutFromLockScreen(environment);
    await restartApp(environment);

    await act(async () => environment.device.update({ isOnline: true }));

    const [request] = environment.server.getRequests('post', '/signout');
    expect(request?.body).toEqual({ accessToken: 'test-access-token' });
    expect([...environment.credentialStore.items]).toEqual([]);
  });

  it('shows nothing of the previous user to the next one', async () => {
    const environment = await renderWithCachedHome();
    const { server, device } = environment;
    await signOutFromLockScreen(environment);
    const nextUser = buildUser({ firstName: 'Oliver' });
    server.on('post', '/otp/verify', () => ({
      session: buildSessionGrant(nextUser),
    }));
    server.on('get', '/me', () => nextUser);
    server.on('get', '/home', () => new Promise(() => {}));
    await act(async () => device.update({ biometryType: null }));

    fireEvent.changeText(screen.getByLabelText('E-mail'), 'oliver@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
    fireEvent.press(await findButton('Sign in'));
    fireEvent.changeText(await screen.findByLabelText('SMS code'), TEST_OTP);
    await enterCode('482913');
    await enterCode('482913');

    await screen.findByText('Hello, Oliver');
    expect(screen.queryByText(/Camille|€/)).toBeNull();
  });
});
