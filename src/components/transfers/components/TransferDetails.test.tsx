import { screen } from '@testing-library/react-native';

import type { Schema } from '../../../api/types';
import { buildTransaction } from '../../../../dev/testServer/routes/account';
import { buildTransfer } from '../../../../dev/testServer/routes/transfers';
import { renderWithServices } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/userActions';
import { TransferDetails } from './TransferDetails';

const SENT_AT = '2027-01-10T12:00:00Z';

function renderDetails(
  overrides: Partial<Schema<'Transfer'>>,
  amountMinor = -4500
) {
  const transfer = buildTransfer({
    status: 'completed',
    submittedAt: SENT_AT,
    ...overrides,
  });
  return renderWithServices(
    <TransferDetails
      transaction={buildTransaction({ transferId: transfer.id, amountMinor })}
    />,
    { routes: (server) => server.on('get', '/transfers/{id}', () => transfer) }
  );
}

it('shows the refund in the timeline of a returned transfer', async () => {
  await renderDetails({
    type: 'bank',
    status: 'failed',
    failureReason: 'returned',
    failedAt: SENT_AT,
  });

  expect(await screen.findByText('Returned by their bank')).toBeOnTheScreen();
  expect(screen.getByText('€45.00 back in your account')).toBeOnTheScreen();
});

it('shares a receipt with the amount, payee and true status', async () => {
  const { device } = await renderDetails({ status: 'submitted' });

  await pressButton('Share receipt');

  expect(device.getState().sharedText?.split('\n')).toEqual(
    expect.arrayContaining(['Amount: €45.00', 'To: Léa B.', 'Status: Pending'])
  );
});

it('omits Send again once the recipient is deleted', async () => {
  await renderDetails({
    payee: { type: 'bank', name: 'Anna Weber', receiveCurrency: 'EUR' },
  });

  await screen.findByRole('button', { name: 'Share receipt' });
  expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
});

it("does not request the sender's transfer for money received", async () => {
  const { server } = await renderDetails({}, 4500);

  expect(server.getRequests('get', '/transfers/{id}')).toEqual([]);
});
