import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_CODE_KEY } from '../../dev/seedDevice';
import { enterCode, renderWithServices } from '../../dev/testing';
import type { ApiRequest } from '../api/types';
import type { LockPrefs } from '../security/lockPolicy';
import { signWithCodeKey } from '../security/signing';
import { useAppDispatch } from '../store/hooks';
import { appLocked } from '../store/lockSlice';
import { type ConfirmedRequest, useConfirmation } from './useConfirmation';

const REQUEST: ApiRequest = {
  method: 'DELETE',
  path: '/confirmation-keys/biometric',
};

async function renderConfirmation(lockPrefs?: Partial<LockPrefs>) {
  let sendConfirmed: ReturnType<typeof useConfirmation>['sendConfirmed'];
  let lockApp = () => {};
  function HookCaller() {
    const dispatch = useAppDispatch();
    sendConfirmed = useConfirmation().sendConfirmed;
    lockApp = () => dispatch(appLocked());
    return null;
  }
  const { server, services } = await renderWithServices(<HookCaller />, {
    lockPrefs,
  });
  const signMessage = jest
    .spyOn(services.biometrics, 'signMessage')
    .mockResolvedValue('signature');
  const results: unknown[] = [];

  return {
    signMessage,
    results,
    lockApp: () => act(async () => lockApp()),
    startRequest: (options?: Partial<ConfirmedRequest>) =>
      act(async () => {
        sendConfirmed({ request: REQUEST, reason: 'Pay Léa', ...options }).then(
          ({ status }) => results.push(status),
          (error) => results.push(error)
        );
      }),
    getSentHeaders: () =>
      server
        .getRequests('delete', '/confirmation-keys/biometric')
        .map(({ headers }) => headers['x-confirmation'] ?? ''),
  };
}

describe('useConfirmation', () => {
  it('signs the request with the code key', async () => {
    const { startRequest, getSentHeaders } = await renderConfirmation();
    await startRequest();

    await enterCode();

    const [header = ''] = getSentHeaders();
    const nonce = header.split(':')[1]!;
    expect(header).toBe(signWithCodeKey(REQUEST, nonce, TEST_CODE_KEY));
  });

  it('sends nothing after a wrong code', async () => {
    const { startRequest, getSentHeaders } = await renderConfirmation();
    await startRequest();

    await enterCode('111222');

    expect(getSentHeaders()).toEqual([]);
  });

  it('is cancelled by the close button', async () => {
    const { startRequest, results } = await renderConfirmation();
    await startRequest();

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Close' }))
    );

    expect(results).toEqual(['cancelled']);
  });

  it('is cancelled when the app locks', async () => {
    const { startRequest, results, lockApp } = await renderConfirmation();
    await startRequest();

    await lockApp();

    expect(results).toEqual(['cancelled']);
    expect(screen.queryByText('Pay Léa')).toBeNull();
  });

  it('sends one request for two taps', async () => {
    const { startRequest, getSentHeaders } = await renderConfirmation();
    await startRequest();
    await startRequest();

    await enterCode();

    expect(getSentHeaders()).toHaveLength(1);
  });

  it('sends nothing when the step before sending fails', async () => {
    const { startRequest, getSentHeaders, results } =
      await renderConfirmation();
    const diskError = new Error('disk full');
    await startRequest({ beforeSend: () => Promise.reject(diskError) });

    await enterCode();

    expect(results).toEqual([diskError]);
    expect(getSentHeaders()).toEqual([]);
  });

  it('signs with biometrics when they are on', async () => {
    const { startRequest, getSentHeaders } = await renderConfirmation({
      biometricsOn: true,
    });

    await startRequest();

    expect(getSentHeaders()).toEqual([
      expect.stringMatching(/^biometric:[0-9a-f-]{36}:signature$/),
    ]);
  });

  it('asks for the code when biometrics fail', async () => {
    const { startRequest, signMessage } = await renderConfirmation({
      biometricsOn: true,
    });
    signMessage.mockResolvedValue(null);

    await startRequest();

    expect(screen.getByText('Enter your code')).toBeOnTheScreen();
  });

  it('skips biometrics when the member chooses the code', async () => {
    const { startRequest, signMessage } = await renderConfirmation({
      biometricsOn: true,
    });

    await startRequest({ useCode: true });

    expect(signMessage).not.toHaveBeenCalled();
  });

  it('shares the attempt count and the lockout with the lock screen', async () => {
    const { startRequest } = await renderConfirmation({ failedAttempts: 4 });
    await startRequest();

    await enterCode('111222');

    expect(screen.getByText('Too many wrong codes')).toBeOnTheScreen();
  });
});
