import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/userActions';
import { buildUser } from '../../../dev/testServer/routes/onboarding';
import type { Schema } from '../../api/types';

function renderStatus(user: Partial<Schema<'Me'>>) {
  return renderApp({
    session: 'prospect',
    routes: (server) => server.on('get', '/me', () => buildUser(user)),
  });
}

describe('IdentityStatusScreen', () => {
  it('shows the approval when the server reports the decision', async () => {
    const { server } = await renderStatus({ kycStatus: 'pending' });
    await screen.findByText('Checking your identity');
    server.on('get', '/me', () => buildUser({ kycStatus: 'approved' }));

    await act(async () => server.emit({ type: 'user_changed' }));

    expect(
      await screen.findByText('Welcome to Florin, Camille')
    ).toBeOnTheScreen();
  });

  it('asks for the notification permission from Notify me', async () => {
    await renderStatus({ kycStatus: 'pending' });

    await pressButton('Notify me');

    expect(await screen.findByText(/We'll notify you/)).toBeOnTheScreen();
  });

  it('gives the reason for a rejection and the tries left', async () => {
    await renderStatus({
      kycStatus: 'rejected',
      kycRejectionReason: 'document_expired',
      kycAttemptsLeft: 2,
    });

    expect(await screen.findByText(/Your ID has expired/)).toBeOnTheScreen();
    expect(screen.getByText('You have 2 tries left.')).toBeOnTheScreen();
  });

  it('fills in the previous details for another try', async () => {
    await renderStatus({ kycStatus: 'rejected' });

    await pressButton('Try again');

    expect(await screen.findByLabelText('Last name')).toHaveDisplayValue(
      'Martin'
    );
  });

  it('offers support instead of a fourth try', async () => {
    await renderStatus({ kycStatus: 'rejected', kycAttemptsLeft: 0 });

    await screen.findByRole('button', { name: 'Contact support' });

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('says so when the phone has no mail app for support', async () => {
    const { services } = await renderStatus({
      kycStatus: 'rejected',
      kycAttemptsLeft: 0,
    });
    jest
      .spyOn(services.links, 'openUrl')
      .mockRejectedValue(new Error('no handler for mailto'));

    await pressButton('Contact support');

    expect(
      screen.getByText('No app on this phone can open this link.')
    ).toBeOnTheScreen();
  });

  it('lets a prospect sign out', async () => {
    await renderStatus({ kycStatus: 'pending' });
    await screen.findByText('Checking your identity');
    await pressButton('More options');

    await pressButton(/^Sign out/);

    expect(
      await screen.findByRole('button', { name: 'Open account' })
    ).toBeOnTheScreen();
  });
});
