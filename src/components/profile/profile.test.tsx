import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterCode,
  openRoute,
  pressButton,
  renderApp,
  TestServerError,
  typeText,
} from '../../../dev/testing';
import {
  buildUser,
  TEST_OTP,
  TEST_PASSWORD,
} from '../../../dev/testServer/routes/onboarding';
import { OTHER_DEVICE_ID } from '../../../dev/testServer/routes/profile';

// pressButton would await the submission, which ends only after the code is entered.
async function submitForm(buttonName: string) {
  const button = await screen.findByRole('button', { name: buttonName });
  await act(async () => {
    fireEvent.press(button);
  });
}

describe('personal details', () => {
  it('shows the new e-mail address once its code is verified', async () => {
    const { server } = await renderApp();
    server.on('post', '/otp/verify', () => {
      server.on('get', '/me', () => buildUser({ email: 'new@example.com' }));
      return {};
    });
    await openRoute('PersonalDetails');

    await pressButton(/camille@example.com/);
    await typeText('E-mail', 'new@example.com');
    await submitForm('Send code');
    await enterCode();
    await typeText('E-mail code', TEST_OTP);
    await pressButton('Done');

    expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
  });

  it('sends a national number in international format', async () => {
    const { server } = await renderApp();
    await openRoute('ChangeContact', { contactType: 'phone' });

    await typeText('Mobile number', '07 81 23 45 67');
    await submitForm('Send code');
    await enterCode();

    await screen.findByLabelText('SMS code');
    expect(server.getRequests('post', '/me/phone')).toMatchObject([
      { body: { phone: '+33781234567' } },
    ]);
  });

  it('keeps the unedited address fields when saving', async () => {
    const { server } = await renderApp();
    await openRoute('PersonalDetails');

    await pressButton(/Home address/);
    await typeText('Street and number', '1 quai Perrache');
    await submitForm('Save');
    await enterCode();

    await screen.findByText('Address saved');
    expect(server.getRequests('put', '/me/address')).toMatchObject([
      { body: { line1: '1 quai Perrache', postalCode: '69003', city: 'Lyon' } },
    ]);
  });

  it('offers no change after a password reset and says until when', async () => {
    await renderApp({
      routes: (server) =>
        server.on('get', '/me', () =>
          buildUser({ restrictedUntil: '2027-03-11T12:00:00Z' })
        ),
    });

    await openRoute('PersonalDetails');

    expect(await screen.findByText(/again from .*11 March/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /E-mail/ })).toBeNull();
  });
});

describe('the password change', () => {
  async function submitPasswords(currentPassword: string, newPassword: string) {
    await openRoute('ChangePassword');
    await typeText('Current password', currentPassword);
    await typeText('New password', newPassword);
    await submitForm('Change password');
  }

  it('refuses a short password before asking for the code', async () => {
    await renderApp();

    await submitPasswords(TEST_PASSWORD, 'short');

    await screen.findByText('Use at least 8 characters');
    expect(screen.queryByText('Enter your code')).toBeNull();
  });

  it('reports a wrong current password and keeps the new one', async () => {
    await renderApp();

    await submitPasswords('wrong password', 'a new passphrase');
    await enterCode();

    await screen.findByText("That isn't your current password");
    expect(screen.getByDisplayValue('a new passphrase')).toBeOnTheScreen();
  });
});

describe('the device list', () => {
  async function signOutOtherDevice() {
    await openRoute('Devices');
    await pressButton(/iPhone 17/);
    await submitForm('Sign out this device');
    await enterCode();
  }

  it('removes a device that the member signs out', async () => {
    const { server } = await renderApp();

    await signOutOtherDevice();

    await screen.findByText('No other device is signed in');
    expect(server.getRequests('delete', '/devices/{id}')).toMatchObject([
      { params: { id: OTHER_DEVICE_ID } },
    ]);
  });

  it('reports success for a device that had already signed out', async () => {
    const { server } = await renderApp();
    server.on('delete', '/devices/{id}', () => {
      throw new TestServerError(404, 'not_found');
    });

    await signOutOtherDevice();

    expect(
      await screen.findByText('iPhone 17 is signed out')
    ).toBeOnTheScreen();
  });

  it('keeps the sheet open with an error when the sign-out fails', async () => {
    const { server } = await renderApp();
    server.on('delete', '/devices/{id}', () => {
      throw new TestServerError(503, 'service_unavailable');
    });

    await signOutOtherDevice();

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('Sign out iPhone 17?')).toBeOnTheScreen();
  });
});
