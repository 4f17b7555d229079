import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_CODE_KEY } from '../../../dev/seedDevice';
import {
  enterCode,
  openRoute,
  renderApp,
  restartApp,
  type TestServer,
  TestServerError,
  TestServerTimeout,
  unlockApp,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/userActions';
import { signWithCodeKey } from '../../security/signing';

const NEW_CODE = '482913';

const getBiometricSwitch = () =>
  screen.getByRole('switch', { name: /Unlock with your face/ });

async function renderSecuritySettings(
  options?: Parameters<typeof renderApp>[0]
) {
  const environment = await renderApp(options);
  await openRoute('SecuritySettings');
  return environment;
}

async function submitCodeChange() {
  await pressButton(/Change code/);
  await enterCode();
  await enterCode(NEW_CODE);
  await enterCode(NEW_CODE);
}

/** Makes `server` check code signatures, and apply the first code change without replying. */
function loseFirstCodeChangeReply(server: TestServer) {
  let codeKey = TEST_CODE_KEY;
  let isReplyLost = true;

  function checkSignature(path: string, body: object, header = '') {
    const nonce = header.split(':')[1]!;
    const request = { method: 'PUT', path, body } as const;
    if (header !== signWithCodeKey(request, nonce, codeKey)) {
      throw new TestServerError(403, 'invalid_signature');
    }
  }

  server.on('put', '/confirmation-keys/biometric', ({ path, body, headers }) =>
    checkSignature(path, body, headers['x-confirmation'])
  );
  server.on('put', '/confirmation-keys/code', ({ path, body, headers }) => {
    checkSignature(path, body, headers['x-confirmation']);
    codeKey = body.codeKey;
    if (isReplyLost) {
      isReplyLost = false;
      throw new TestServerTimeout();
    }
  });
}

describe('biometrics', () => {
  it('hides the switch on a device without an enrolment', async () => {
    await renderSecuritySettings({ device: { biometryType: null } });

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('turns on after the code is confirmed', async () => {
    const { server } = await renderSecuritySettings();

    fireEvent(getBiometricSwitch(), 'valueChange', true);
    await enterCode();

    await waitFor(() => expect(getBiometricSwitch()).toBeChecked());
    const [request] = server.getRequests('put', '/confirmation-keys/biometric');
    expect(request?.headers['x-confirmation']).toMatch(/^code:/);
  });

  it('stays off when the prompt is closed', async () => {
    await renderSecuritySettings();

    fireEvent(getBiometricSwitch(), 'valueChange', true);
    await pressButton('Close');

    await waitFor(() => expect(getBiometricSwitch()).toBeEnabled());
    expect(getBiometricSwitch()).not.toBeChecked();
  });

  it("removes the server's key when turned off", async () => {
    const { server } = await renderSecuritySettings({
      lockPrefs: { biometricsOn: true },
    });

    fireEvent(getBiometricSwitch(), 'valueChange', false);
    await enterCode();

    expect(getBiometricSwitch()).not.toBeChecked();
    expect(
      server.getRequests('delete', '/confirmation-keys/biometric')
    ).toHaveLength(1);
  });
});

describe('auto-lock time', () => {
  it('keeps the choice after a restart', async () => {
    const environment = await renderSecuritySettings();
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: 'After 30 seconds' }))
    );

    await restartApp(environment);
    await enterCode();
    await openRoute('SecuritySettings');

    expect(
      screen.getByRole('radio', { name: 'After 30 seconds' })
    ).toBeChecked();
  });
});

describe('change code', () => {
  it('makes the new code unlock the app', async () => {
    const environment = await renderSecuritySettings();
    await submitCodeChange();
    await screen.findByText('Your code has been changed');
    await restartApp(environment);

    await enterCode(NEW_CODE);

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('keeps the old code when the server refuses the change', async () => {
    const environment = await renderSecuritySettings();
    environment.server.on('put', '/confirmation-keys/code', () => {
      throw new TestServerError(429, 'rate_limited');
    });
    await submitCodeChange();
    await screen.findByText("We couldn't save your code");
    await restartApp(environment);

    await enterCode();

    expect(await screen.findByText('Hello, Camille')).toBeOnTheScreen();
  });

  it('completes on retry when the first reply was lost', async () => {
    const { server } = await renderSecuritySettings();
    loseFirstCodeChangeReply(server);
    await submitCodeChange();

    await pressButton('Retry');

    expect(
      await screen.findByText('Your code has been changed')
    ).toBeOnTheScreen();
  });

  it('confirms with the old code after a lost reply and a restart', async () => {
    const environment = await renderSecuritySettings();
    loseFirstCodeChangeReply(environment.server);
    await submitCodeChange();
    await screen.findByText("We couldn't save your code");
    await restartApp(environment);
    await unlockApp();
    await openRoute('SecuritySettings');

    fireEvent(getBiometricSwitch(), 'valueChange', true);
    await enterCode();

    await waitFor(() => expect(getBiometricSwitch()).toBeChecked());
  });
});
