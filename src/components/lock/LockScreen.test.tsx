import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  enterCode,
  openRoute,
  renderApp,
  restartApp,
  type TestEnvironment,
} from '../../../dev/testing';

const WRONG_CODE = '111222';
const MINUTE_MS = 60_000;

const queryLockHeading = () =>
  screen.queryByRole('heading', { name: 'Enter your code' });

async function enterWrongCodes(count: number) {
  for (let index = 0; index < count; index += 1) {
    await enterCode(WRONG_CODE);
  }
}

function moveClock({ device }: TestEnvironment, durationMs: number) {
  const clockOffsetMs = device.getState().clockOffsetMs + durationMs;
  return act(async () => device.update({ clockOffsetMs }));
}

async function leaveApp(
  environment: TestEnvironment,
  appStatus: 'background' | 'inactive',
  durationMs: number
) {
  await act(async () => environment.device.update({ appStatus }));
  await moveClock(environment, durationMs);
  await act(async () => environment.device.update({ appStatus: 'active' }));
}

describe('code attempts', () => {
  it('shows only the lock screen on a cold start', async () => {
    await renderApp({ session: 'locked' });

    expect(queryLockHeading()).toBeOnTheScreen();
    expect(screen.queryByText('Hello, Camille')).toBeNull();
  });

  it('counts down the tries after a wrong code', async () => {
    await renderApp({ session: 'locked' });

    await enterWrongCodes(2);

    expect(screen.getByText('Wrong code. 3 tries left.')).toBeOnTheScreen();
  });

  it('vibrates once for a wrong code', async () => {
    const { device } = await renderApp({ session: 'locked' });

    await enterWrongCodes(1);

    expect(
      device.records.hapticEffects.filter((effect) => effect === 'error')
    ).toEqual(['error']);
  });

  it('locks out after four wrong codes, a restart and one more', async () => {
    const environment = await renderApp({ session: 'locked' });
    await enterWrongCodes(4);
    await restartApp(environment);

    await enterWrongCodes(1);

    expect(screen.getByText('Too many wrong codes')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  });

  it('keeps the lockout after a restart at 14 minutes', async () => {
    const environment = await renderApp({ session: 'locked' });
    await enterWrongCodes(5);
    await moveClock(environment, 14 * MINUTE_MS);

    await restartApp(environment);

    expect(screen.getByText('Too many wrong codes')).toBeOnTheScreen();
  });

  it('accepts the code again after 15 minutes', async () => {
    const environment = await renderApp({ session: 'locked' });
    await enterWrongCodes(5);
    await moveClock(environment, 15 * MINUTE_MS);

    await enterCode();

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('warns before the tenth attempt', async () => {
    await renderApp({ session: 'locked', lockPrefs: { failedAttempts: 8 } });

    await enterWrongCodes(1);

    expect(screen.getByText(/^Last try\./)).toBeOnTheScreen();
  });

  it('erases the session after the tenth wrong code', async () => {
    const { credentialStore } = await renderApp({
      session: 'locked',
      lockPrefs: { failedAttempts: 9 },
    });

    await enterWrongCodes(1);

    expect(await screen.findByText(/after 10 wrong codes/)).toBeOnTheScreen();
    expect([...credentialStore.items]).toEqual([]);
  });
});

describe('auto-lock', () => {
  it('stays unlocked after 50 seconds in the background', async () => {
    const environment = await renderApp();

    await leaveApp(environment, 'background', 50_000);

    expect(queryLockHeading()).toBeNull();
  });

  it('locks after one minute in the background', async () => {
    const environment = await renderApp();

    await leaveApp(environment, 'background', MINUTE_MS);

    expect(queryLockHeading()).toBeOnTheScreen();
  });

  it('locks on leaving when set to immediately', async () => {
    const { device } = await renderApp({ lockPrefs: { autoLockSec: 0 } });

    await act(async () => device.update({ appStatus: 'background' }));

    expect(queryLockHeading()).toBeOnTheScreen();
  });

  it('does not lock for a system prompt when set to immediately', async () => {
    const environment = await renderApp({ lockPrefs: { autoLockSec: 0 } });

    await leaveApp(environment, 'inactive', MINUTE_MS);

    expect(queryLockHeading()).toBeNull();
  });

  it('locks after five idle minutes in the foreground', async () => {
    const environment = await renderApp();

    await moveClock(environment, 5 * MINUTE_MS);

    await waitFor(() => expect(queryLockHeading()).toBeOnTheScreen());
  });

  it('restarts the idle time on navigation', async () => {
    const environment = await renderApp();
    await moveClock(environment, 4 * MINUTE_MS);
    await openRoute('SecuritySettings');

    await leaveApp(environment, 'inactive', 4 * MINUTE_MS);

    expect(queryLockHeading()).toBeNull();
  });

  it('restarts the idle time on a touch', async () => {
    const environment = await renderApp();
    await moveClock(environment, 4 * MINUTE_MS);
    fireEvent(screen.getByText('Balance'), 'startShouldSetResponderCapture');

    await leaveApp(environment, 'inactive', 4 * MINUTE_MS);

    expect(queryLockHeading()).toBeNull();
  });

  it('locks when the clock has moved backwards', async () => {
    const environment = await renderApp();

    await leaveApp(environment, 'background', -10 * MINUTE_MS);

    expect(queryLockHeading()).toBeOnTheScreen();
  });

  it('returns to the same screen after unlocking', async () => {
    const environment = await renderApp();
    await openRoute('SecuritySettings');
    await leaveApp(environment, 'background', MINUTE_MS);

    await enterCode();

    expect(screen.getByRole('heading', { name: 'App lock' })).toBeOnTheScreen();
  });

  it('hides an open sheet', async () => {
    const environment = await renderApp();
    await openRoute('Tabs', { screen: 'Settings' });
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
    await screen.findByText('Sign out of Florin?');

    await leaveApp(environment, 'background', MINUTE_MS);

    expect(screen.queryByText('Sign out of Florin?')).toBeNull();
  });
});

describe('biometric unlock', () => {
  /** Restarts the app with biometrics on and a prompt that resolves to `signature`. */
  async function restartWithPrompt(signature: string | null, lockPrefs = {}) {
    const environment = await renderApp({
      session: 'locked',
      lockPrefs: { biometricsOn: true, ...lockPrefs },
    });
    const signMessage = jest
      .spyOn(environment.services.biometrics, 'signMessage')
      .mockResolvedValue(signature);
    await restartApp(environment);
    return { environment, signMessage };
  }

  it('unlocks without a key press', async () => {
    await restartWithPrompt('signature');

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('falls back to the code without prompting again', async () => {
    const { environment, signMessage } = await restartWithPrompt(null);

    await leaveApp(environment, 'inactive', 0);

    expect(queryLockHeading()).toBeOnTheScreen();
    expect(signMessage).toHaveBeenCalledTimes(1);
  });

  it('prompts again from the keypad', async () => {
    const { signMessage } = await restartWithPrompt(null);
    signMessage.mockResolvedValue('signature');

    fireEvent.press(
      screen.getByRole('button', { name: 'Unlock with your face' })
    );

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('does not prompt during a lockout', async () => {
    const { signMessage } = await restartWithPrompt('signature', {
      failedAttempts: 5,
      lockedUntilMs: Date.now() + 15 * MINUTE_MS,
    });

    expect(signMessage).not.toHaveBeenCalled();
  });
});
