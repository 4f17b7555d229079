import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../../dev/testing';
import { buildTransaction } from '../../../../dev/testServer/routes/account';
import { MerchantSummary } from './MerchantSummary';

const SUMMARY_PATH = '/transactions/{id}/merchant-summary';

it("shows the month's total at the merchant of a card payment", async () => {
  await renderWithServices(
    <MerchantSummary transaction={buildTransaction()} />,
    {
      routes: (server) =>
        server.on('get', SUMMARY_PATH, () => ({
          month: '2027-01',
          totalMinor: 7120,
          paymentCount: 3,
        })),
    }
  );

  expect(await screen.findByText('€71.20 · 3 times')).toBeOnTheScreen();
  expect(screen.getByText('Spent here in January')).toBeOnTheScreen();
});

it('requests no total for a transfer', async () => {
  const { server } = await renderWithServices(
    <MerchantSummary transaction={buildTransaction({ kind: 'p2p_out' })} />
  );

  expect(server.getRequests('get', SUMMARY_PATH)).toEqual([]);
});
