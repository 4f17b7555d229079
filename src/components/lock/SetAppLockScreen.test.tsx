import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceState } from '../../../dev/fakes/device';
import {
  enterCode,
  renderApp,
  restartApp,
  TestServerError,
  TestServerTimeout,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/userActions';
import { TEST_OTP } from '../../../dev/testServer/routes/onboarding';

const NEW_CODE = '482913';

async function renderSetAppLock(biometryType: DeviceState['biometryType']) {
  const environment = await renderApp({
    session: 'prospect',
    device: { biometryType },
  });
  await pressButton('Set my code');
  const getRegistrations = () =>
    environment.server
      .getRequests('post', '/confirmation-keys')
      .map(({ body }) => body);
  return { environment, server: environment.server, getRegistrations };
}

async function chooseCode() {
  await enterCode(NEW_CODE);
  await enterCode(NEW_CODE);
}

describe('SetAppLockScreen', () => {
  it('refuses a code that is easy to guess', async () => {
    await renderSetAppLock(null);

    await enterCode('123456');

    expect(screen.getByText(/too easy to guess/)).toBeOnTheScreen();
  });

  it('starts again when the two codes differ', async () => {
    await renderSetAppLock(null);
    await enterCode(NEW_CODE);

    await enterCode('482914');

    expect(screen.getByText(/didn't match/)).toBeOnTheScreen();
    expect(screen.getByText('Choose a 6-digit code')).toBeOnTheScreen();
  });

  it('sets a code that unlocks the app after a restart', async () => {
    const { environment } = await renderSetAppLock(null);
    await chooseCode();
    await restartApp(environment);

    await enterCode(NEW_CODE);

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('stores neither the code nor the code key', async () => {
    const { environment, getRegistrations } = await renderSetAppLock(null);

    await chooseCode();

    const stored = [...environment.credentialStore.items.values()].join();
    expect(stored).not.toContain(NEW_CODE);
    expect(stored).not.toContain(getRegistrations()[0]!.codeKey);
  });

  it('registers the biometric key when the offer is accepted', async () => {
    const { getRegistrations } = await renderSetAppLock('face');
    await chooseCode();

    await pressButton('Turn on');

    await screen.findByText('Hello, Camille');
    expect(getRegistrations()[0]?.biometricPublicKey).toMatch(/^MIIB/);
  });

  it('registers no biometric key when the offer is declined', async () => {
    const { getRegistrations } = await renderSetAppLock('face');
    await chooseCode();

    await pressButton('Not now');

    await screen.findByText('Hello, Camille');
    expect(getRegistrations()[0]?.biometricPublicKey).toBeUndefined();
  });

  it('retries with the same code key after a lost reply', async () => {
    const { server, getRegistrations } = await renderSetAppLock(null);
    server.on('post', '/confirmation-keys', () => {
      throw new TestServerTimeout();
    });
    await chooseCode();
    server.on('post', '/confirmation-keys', () => {});

    await pressButton('Retry');

    await screen.findByText('Hello, Camille');
    const [first, second] = getRegistrations();
    expect(second).toEqual(first);
  });

  it('leads to sign-in when the token has expired and the session already has a key', async () => {
    const { server } = await renderSetAppLock(null);
    server.on('post', '/confirmation-keys', () => {
      throw new TestServerError(403, 'enrollment_expired');
    });
    server.on('post', '/confirmation-keys/enrollment', () => {
      throw new TestServerError(409, 'keys_already_registered');
    });

    await chooseCode();

    expect(
      await screen.findByText('Sign in to choose a new code.')
    ).toBeOnTheScreen();
  });

  it('asks for a one-time code when the enrollment token has expired', async () => {
    const { server } = await renderSetAppLock(null);
    server.on('post', '/confirmation-keys', ({ body }) => {
      if (body.enrollmentToken !== 'renewed') {
        throw new TestServerError(403, 'enrollment_expired');
      }
    });
    server.on('post', '/otp/verify', () => ({ enrollmentToken: 'renewed' }));
    await chooseCode();

    fireEvent.changeText(await screen.findByLabelText('SMS code'), TEST_OTP);

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });
});
