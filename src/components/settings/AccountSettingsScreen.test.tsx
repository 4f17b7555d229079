import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openRoute, renderApp, restartApp } from '../../../dev/testing';
import { buildUser } from '../../../dev/testServer/routes/onboarding';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const environment = await renderApp(options);
  await openRoute('Tabs', { screen: 'Settings' });
  return environment;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function selectFrench() {
  await pressButton(/^Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
  await screen.findByRole('heading', { name: 'Réglages' });
}

describe('the language setting', () => {
  it('is sent to the server', async () => {
    const { server } = await openSettings();

    await selectFrench();

    await waitFor(() =>
      expect(server.getRequests('put', '/me/language')).toMatchObject([
        { body: { language: 'fr' } },
      ])
    );
  });

  it('survives a restart', async () => {
    const environment = await openSettings();
    await selectFrench();

    await restartApp(environment);

    expect(
      await screen.findByRole('button', { name: 'Supprimer' })
    ).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('leads to Welcome after a confirmation', async () => {
    await openSettings();

    await pressButton('Sign out');
    await screen.findByRole('heading', { name: 'Sign out of Florin?' });
    await pressButton('Sign out');

    expect(
      await screen.findByRole('button', { name: 'Open account' })
    ).toBeOnTheScreen();
  });
});

describe('Fees and limits', () => {
  it('shows what is left of the monthly limit', async () => {
    await openSettings();

    await pressButton('Fees and limits');

    expect(await screen.findByText('€14,955 of €15,000')).toBeOnTheScreen();
  });

  it('shows the World fee as a percentage', async () => {
    await openSettings();

    await pressButton('Fees and limits');

    expect(await screen.findByText('0.5%')).toBeOnTheScreen();
  });
});

describe('How your money is protected', () => {
  it('names the UK scheme that does not cover a GBP account', async () => {
    await openSettings({
      routes: (server) =>
        server.on('get', '/me', () =>
          buildUser({ residenceCountry: 'GB', currency: 'GBP' })
        ),
    });

    await pressButton('How your money is protected');

    expect(
      await screen.findByText(
        /not covered by the Financial Services Compensation Scheme/
      )
    ).toBeOnTheScreen();
  });
});

describe('Help', () => {
  it('puts the transaction into the subject of the e-mail', async () => {
    const { device } = await renderApp();
    await openRoute('Help', { transactionId: '42' });

    await pressButton('Contact support');

    expect(device.getState().openedUrl).toBe(
      'mailto:support@example.com?subject=Help%20with%20transaction%2042'
    );
  });
});
