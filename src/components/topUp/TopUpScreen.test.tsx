import { fireEvent, screen } from '@testing-library/react-native';

import { openRoute, renderApp } from '../../../dev/testing';
import { buildLimits } from '../../../dev/testServer/routes/account';

async function enterAmount(digits: string) {
  await openRoute('TopUp');
  for (const digit of digits) {
    fireEvent.press(await screen.findByRole('button', { name: digit }));
  }
}

describe('TopUpScreen', () => {
  it('continues with a preset amount', async () => {
    await renderApp();
    await openRoute('TopUp');

    fireEvent.press(await screen.findByRole('button', { name: '€50' }));
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(
      await screen.findByRole('button', { name: 'Pay €50.00' })
    ).toBeOnTheScreen();
  });

  it('refuses an amount above the maximum', async () => {
    await renderApp();

    await enterAmount('5001');

    expect(
      await screen.findByText('The maximum top-up is €5,000.')
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('says how much of the monthly limit is left', async () => {
    const { server } = await renderApp();
    server.on('get', '/limits', () =>
      buildLimits({ topUps: { ...buildLimits().topUps, remainingMinor: 4000 } })
    );

    await enterAmount('41');

    expect(
      await screen.findByText('You can add €40 more by card this month.')
    ).toBeOnTheScreen();
  });

  it('copies the IBAN without spaces', async () => {
    const { device } = await renderApp();
    await openRoute('TopUp', { method: 'bank' });

    fireEvent.press(await screen.findByRole('button', { name: /^Copy IBAN/ }));

    expect(device.getState().clipboardText).toBe('FR1420041010050500013M02606');
  });

  it('shares the account details', async () => {
    const { device } = await renderApp();
    await openRoute('TopUp', { method: 'bank' });

    fireEvent.press(
      await screen.findByRole('button', { name: 'Share details' })
    );

    expect(device.getState().sharedText).toBe(
      'Account holder: Camille Martin\nIBAN: FR14 2004 1010 0505 0001 3M02 606\nBIC: FLRNFRPP'
    );
  });
});
