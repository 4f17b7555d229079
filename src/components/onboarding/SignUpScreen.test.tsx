import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, TestServerError } from '../../../dev/testing';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import {
  TEST_OTP,
  TEST_PASSWORD,
} from '../../../dev/testServer/routes/onboarding';

async function chooseCountry(name: string) {
  const environment = await renderApp({ session: 'signedOut' });
  await pressButton('Open account');
  await pressButton(/^Country of residence/);
  await typeText('Search', name);
  fireEvent.press(await screen.findByRole('radio', { name }));
  return environment;
}

async function fillDetails(values: Record<string, string> = {}) {
  const environment = await chooseCountry('France');
  await pressButton('Continue');
  const fields = {
    'E-mail': 'camille@example.com',
    'Mobile number': '0612345678',
    'Password': TEST_PASSWORD,
    ...values,
  };
  for (const [label, text] of Object.entries(fields)) {
    await typeText(label, text);
  }
  return environment;
}

async function openOtpStep() {
  const environment = await fillDetails();
  await pressButton('Continue');
  return environment;
}

describe('country', () => {
  it.each(['United States', 'Switzerland', 'Monaco'])(
    'blocks %s',
    async (name) => {
      await chooseCountry(name);

      expect(
        screen.getByText('Only EEA and UK residents can open an account')
      ).toBeOnTheScreen();
      expect(
        await screen.findByRole('button', { name: 'Continue' })
      ).toBeDisabled();
    }
  );

  it.each(['United Kingdom', 'Martinique'])('accepts %s', async (name) => {
    await chooseCountry(name);

    expect(
      await screen.findByRole('button', { name: 'Continue' })
    ).toBeEnabled();
  });
});

describe('details', () => {
  it.each(['+33 6 12 34 56 78', '06 12 34 56 78'])(
    'normalizes the pasted number %s',
    async (phone) => {
      const { server } = await fillDetails({ 'Mobile number': phone });

      await pressButton('Continue');

      const [request] = server.getRequests('post', '/signup');
      expect(request?.body.phone).toBe('+33612345678');
    }
  );

  it.each([
    ['E-mail', 'camille@', 'Enter an e-mail address like name@example.com'],
    ['Mobile number', '0612', 'Enter a valid mobile number'],
    ['Password', 'seven77', 'Use at least 8 characters'],
    ['Password', 'é'.repeat(37), /^Use at most 72/],
  ])(
    'refuses %s %s and sends nothing',
    async (label, text, expectedMessage) => {
      const { server } = await fillDetails({ [label]: text });

      await pressButton('Continue');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(server.getRequests('post', '/signup')).toEqual([]);
    }
  );

  it('sends the referral code', async () => {
    const { server } = await fillDetails();
    await pressButton('Add a referral code');
    await typeText('Referral code (optional)', ' lea42 ');

    await pressButton('Continue');

    const [request] = server.getRequests('post', '/signup');
    expect(request?.body.referralCode).toBe('lea42');
  });

  it('keeps the typed values when going back from the code', async () => {
    await openOtpStep();

    await pressButton('Back');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'camille@example.com'
    );
  });
});

describe('one-time codes', () => {
  it('opens the identity check after the SMS and e-mail codes', async () => {
    await openOtpStep();

    await typeText('SMS code', TEST_OTP);
    await typeText('E-mail code', TEST_OTP);

    expect(await screen.findByText("Let's check it's you")).toBeOnTheScreen();
  });

  it('explains a wrong code and empties the field', async () => {
    await openOtpStep();

    await typeText('SMS code', '000000');

    expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('SMS code')).toHaveDisplayValue('');
  });

  it('keeps a code that could not be sent', async () => {
    const { device } = await openOtpStep();
    await act(async () => device.update({ isOnline: false }));

    await typeText('SMS code', TEST_OTP);

    expect(screen.getByLabelText('SMS code')).toHaveDisplayValue(TEST_OTP);
  });

  it('disables resending during the first minute', async () => {
    await openOtpStep();

    expect(
      screen.getByRole('button', { name: /^Send a new code in/ })
    ).toBeDisabled();
  });

  it('resends the code after a minute', async () => {
    const { device, server } = await openOtpStep();
    await act(async () => device.update({ clockOffsetMs: 60_000 }));

    await pressButton('Send a new code');

    expect(server.getRequests('post', '/otp/resend')).toHaveLength(1);
  });

  it('sends the code to an edited number', async () => {
    await openOtpStep();
    await pressButton('Change number');
    await typeText('Mobile number', '06 98 76 54 32');

    await pressButton('Send code');

    expect(await screen.findByText(/\+33 6 98 76 54 32/)).toBeOnTheScreen();
  });

  it('offers to start again after too many wrong codes', async () => {
    const { server } = await openOtpStep();
    server.on('post', '/otp/verify', () => {
      throw new TestServerError(422, 'otp_attempts_exceeded');
    });
    await typeText('SMS code', '000000');

    await pressButton('Start again');

    expect(screen.getByText('Create your login')).toBeOnTheScreen();
  });

  it('offers to sign in when the number belongs to an account', async () => {
    const { server } = await openOtpStep();
    server.on('post', '/otp/verify', () => {
      throw new TestServerError(409, 'phone_in_use');
    });
    await typeText('SMS code', TEST_OTP);

    await pressButton('Sign in');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});
