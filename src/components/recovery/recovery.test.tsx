import { screen } from '@testing-library/react-native';

import {
  pressButton,
  renderApp,
  TestServerError,
  typeText,
} from '../../../dev/testing';
import {
  TEST_OTP,
  TEST_PASSWORD,
} from '../../../dev/testServer/routes/onboarding';

async function openRecovery(link: string) {
  const environment = await renderApp({ session: 'signedOut' });
  await pressButton('Sign in');
  await pressButton(link);
  return environment;
}

describe('the password reset', () => {
  async function requestCode() {
    const { server } = await openRecovery('Forgot your password?');
    server.on('post', '/otp/verify', () => ({ resetToken: 'reset-token' }));
    await typeText('E-mail', 'camille@example.com');
    await pressButton('Send code');
    return server;
  }

  async function submitNewPassword() {
    await typeText('E-mail code', TEST_OTP);
    await typeText('New password', 'a new passphrase');
    await pressButton('Save and sign in');
  }

  it('sends the reset token and signs in', async () => {
    const server = await requestCode();

    await submitNewPassword();

    await screen.findByRole('button', { name: '0' });
    expect(server.getRequests('put', '/recovery/password')).toMatchObject([
      { body: { resetToken: 'reset-token', newPassword: 'a new passphrase' } },
    ]);
  });

  it('says what to do when the reset token has expired', async () => {
    const server = await requestCode();
    server.on('put', '/recovery/password', () => {
      throw new TestServerError(422, 'verification_expired');
    });

    await submitNewPassword();

    expect(await screen.findByText(/start again/)).toBeOnTheScreen();
  });

  it('keeps the address when going back from the code', async () => {
    await requestCode();

    await pressButton('Back');

    expect(screen.getByDisplayValue('camille@example.com')).toBeOnTheScreen();
  });
});

describe('the lost-phone report', () => {
  async function submitReport(password: string) {
    const { server } = await openRecovery('Lost your phone?');
    server.on('post', '/otp/verify', () => ({}));
    await typeText('E-mail', 'camille@example.com');
    await typeText('Password', password);
    await pressButton('Secure my account');
  }

  it('confirms that the account is secured after the e-mail code', async () => {
    await submitReport(TEST_PASSWORD);

    await typeText('E-mail code', TEST_OTP);

    expect(
      await screen.findByRole('heading', { name: 'Your account is secured' })
    ).toBeOnTheScreen();
  });

  it('reports wrong credentials', async () => {
    await submitReport('wrong password');

    expect(
      await screen.findByText('The e-mail address or password is incorrect')
    ).toBeOnTheScreen();
  });
});
