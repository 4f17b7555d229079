import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../../dev/testing';
import { buildTransaction } from '../../../../dev/testServer/routes/account';
import {
  buildCard,
  buildChallenge,
  serveCards,
} from '../../../../dev/testServer/routes/cards';
import type { Schema } from '../../../api/types';
import { CardPaymentDetails } from './CardPaymentDetails';

function renderPayment(
  payment: Partial<Schema<'CardPayment'>>,
  card = buildCard()
) {
  return renderWithServices(
    <CardPaymentDetails transaction={buildTransaction()} />,
    {
      routes(server) {
        serveCards(server, [card]);
        server.on('get', '/transactions/{id}/card-payment', () => ({
          card: buildChallenge().card,
          refundedMinor: 0,
          ...payment,
        }));
      },
    }
  );
}

describe('CardPaymentDetails', () => {
  it('says when a hold is released', async () => {
    await renderPayment({ holdReleasesAt: '2027-01-17T11:42:00Z' });

    expect(
      await screen.findByText(/collected it by 17 January 2027/)
    ).toBeOnTheScreen();
  });

  it.each([
    ['insufficient_funds', buildCard(), 'Top up'],
    ['card_limit_exceeded', buildCard(), 'Change limit'],
    ['card_frozen', buildCard({ status: 'frozen' }), 'Unfreeze card'],
    [
      'online_disabled',
      buildCard({ onlineEnabled: false }),
      'Turn on online payments',
    ],
    ['card_expired', buildCard({ status: 'expired' }), 'Go to Cards'],
  ] as const)(
    'offers the remedy for %s',
    async (declineReason, card, expectedRemedy) => {
      await renderPayment({ declineReason }, card);

      expect(
        await screen.findByRole('button', { name: expectedRemedy })
      ).toBeOnTheScreen();
    }
  );

  it('requests nothing for a transfer', async () => {
    const { server } = await renderWithServices(
      <CardPaymentDetails transaction={buildTransaction({ kind: 'p2p_out' })} />
    );

    expect(
      server.getRequests('get', '/transactions/{id}/card-payment')
    ).toEqual([]);
  });
});
