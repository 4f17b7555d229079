import { fireEvent, screen } from '@testing-library/react-native';

import { openRoute, renderApp } from '../../../dev/testing';
import {
  TEST_OTP,
  TEST_PASSWORD,
} from '../../../dev/testServer/routes/onboarding';

async function submitCredentials(email: string, password: string) {
  const environment = await renderApp({ session: 'signedOut' });
  await openRoute('SignIn');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return environment;
}

describe('SignInScreen', () => {
  it('leads a member to a new code after both one-time codes', async () => {
    await submitCredentials(' Camille@Example.com ', TEST_PASSWORD);

    fireEvent.changeText(await screen.findByLabelText('SMS code'), TEST_OTP);
    await screen.findByText('Check your e-mail');
    fireEvent.changeText(screen.getByLabelText('E-mail code'), TEST_OTP);

    expect(await screen.findByText('Choose a 6-digit code')).toBeOnTheScreen();
  });

  it('explains a wrong password and keeps the e-mail address', async () => {
    await submitCredentials('camille@example.com', 'another password');

    expect(
      await screen.findByText('The e-mail address or password is incorrect')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'camille@example.com'
    );
  });
});
