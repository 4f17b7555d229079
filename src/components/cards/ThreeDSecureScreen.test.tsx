import { act, screen, waitFor } from '@testing-library/react-native';

import { enterCode, pressButton, renderApp } from '../../../dev/testing';
import {
  buildChallenge,
  serveChallenges,
} from '../../../dev/testServer/routes/cards';
import type { Schema } from '../../api/types';

const NOW = '2027-01-10T12:00:00Z';
const challenge = buildChallenge();
const laterChallenge = buildChallenge({
  id: '01943e5c-0000-7000-8000-0000000000e2',
  merchant: 'Atelier Nord',
});

function renderWithChallenges(
  challenges: Schema<'Challenge'>[],
  session?: 'locked'
) {
  return renderApp({
    now: NOW,
    session,
    routes: (server) => serveChallenges(server, challenges),
  });
}

describe('3-D Secure', () => {
  it('opens a pending challenge only after the lock screen', async () => {
    await renderWithChallenges([challenge], 'locked');
    await screen.findByRole('button', { name: '0' });
    expect(
      screen.queryByText('Nordic Outdoor Store', {
        includeHiddenElements: true,
      })
    ).toBeNull();

    await enterCode();

    expect(await screen.findByText('Nordic Outdoor Store')).toBeOnTheScreen();
  });

  it('opens a challenge that the WebSocket announces', async () => {
    const { server } = await renderWithChallenges([]);
    await waitFor(() => expect(server.socketMessages).toHaveLength(1));

    serveChallenges(server, [challenge]);
    act(() => server.emit({ type: 'challenge_changed', id: challenge.id }));

    expect(await screen.findByText('Nordic Outdoor Store')).toBeOnTheScreen();
  });

  it('approves after the code', async () => {
    await renderWithChallenges([challenge]);

    await pressButton('Approve');
    await enterCode();

    expect(await screen.findByText('Payment approved')).toBeOnTheScreen();
  });

  it('declines without asking for the code', async () => {
    await renderWithChallenges([challenge]);

    await pressButton('Decline');

    expect(await screen.findByText('Payment declined')).toBeOnTheScreen();
  });

  it('gives the reason when an approved payment is declined', async () => {
    const { server } = await renderWithChallenges([challenge]);
    server.on('post', '/3ds/{id}/decision', () => {
      const declined = buildChallenge({
        result: 'approved',
        declineReason: 'insufficient_funds',
      });
      serveChallenges(server, [declined]);
      return declined;
    });

    await pressButton('Approve');
    await enterCode();

    expect(
      await screen.findByText('Your balance didn’t cover this payment.')
    ).toBeOnTheScreen();
  });

  it('shows the expiry when the countdown ends', async () => {
    const { device } = await renderWithChallenges([
      buildChallenge({ expiresAt: '2027-01-10T12:02:00Z' }),
    ]);
    await screen.findByText(/Expires in/);

    act(() =>
      device.update({
        clockOffsetMs: device.getState().clockOffsetMs + 120_000,
      })
    );

    expect(await screen.findByText('Request expired')).toBeOnTheScreen();
  });

  it('opens the next challenge only after the visible one is closed', async () => {
    await renderWithChallenges([challenge, laterChallenge]);
    await screen.findByText('Nordic Outdoor Store');

    await pressButton('Close');

    expect(await screen.findByText('Atelier Nord')).toBeOnTheScreen();
  });
});
