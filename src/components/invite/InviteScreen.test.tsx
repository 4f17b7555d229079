import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithServices, TestServerError } from '../../../dev/testing';
import { buildReferralOverview } from '../../../dev/testServer/routes/plans';
import { InviteScreen } from './InviteScreen';

it('copies the code', async () => {
  const { device } = await renderWithServices(<InviteScreen />);

  fireEvent.press(
    await screen.findByRole('button', { name: /Copy your code/ })
  );

  expect(device.getState().clipboardText).toBe('7KQ4MX2P');
});

it('shares a message with the code', async () => {
  const { device } = await renderWithServices(<InviteScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Share my code' }));

  await waitFor(() =>
    expect(device.getState().sharedText).toContain(
      'Sign up with my code: 7KQ4MX2P'
    )
  );
});

it('explains the programme when there is no referral', async () => {
  await renderWithServices(<InviteScreen />);

  expect(await screen.findByText('How it works')).toBeOnTheScreen();
});

it('lists each referral with its status and the months earned', async () => {
  const createdAt = '2027-01-03T12:00:00Z';
  const overview = buildReferralOverview({
    monthsEarned: 2,
    referrals: [
      {
        id: '1',
        inviteeName: 'Léa B.',
        status: 'rewarded',
        monthsEarned: 2,
        createdAt,
        rewardedAt: createdAt,
      },
      { id: '2', status: 'signed_up', monthsEarned: 0, createdAt },
      {
        id: '3',
        inviteeName: 'Théo N.',
        status: 'void',
        monthsEarned: 0,
        createdAt,
      },
    ],
  });

  await renderWithServices(<InviteScreen />, {
    routes: (server) => server.on('get', '/referrals', () => overview),
  });

  expect(await screen.findByText('2 months earned')).toBeOnTheScreen();
  for (const text of [
    'Léa B.',
    '+2 months',
    'A friend',
    'Verifying',
    'Théo N.',
    'No reward',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('loads the code on Retry after a server error', async () => {
  const { server } = await renderWithServices(<InviteScreen />, {
    routes: (failingServer) =>
      failingServer.on('get', '/referrals', () => {
        throw new TestServerError(500, 'internal_error');
      }),
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/referrals', () => buildReferralOverview());

  fireEvent.press(retryButton);

  expect(await screen.findByText('7KQ4MX2P')).toBeOnTheScreen();
});
