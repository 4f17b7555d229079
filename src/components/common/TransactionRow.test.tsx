import { screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../dev/testing';
import { buildTransaction } from '../../../dev/testServer/routes/account';
import type { Schema } from '../../api/types';
import { TransactionRow } from './TransactionRow';

function renderRow(overrides: Partial<Schema<'Transaction'>>) {
  return renderWithServices(
    <TransactionRow
      transaction={buildTransaction({
        createdAt: '2027-01-10T12:42',
        ...overrides,
      })}
      onPress={jest.fn()}
    />
  );
}

describe('TransactionRow', () => {
  it('shows incoming money with a plus sign and its note', async () => {
    await renderRow({
      kind: 'p2p_in',
      counterparty: 'Léa Bernard',
      amountMinor: 4500,
      note: 'Concert tickets',
    });

    expect(await screen.findByRole('button')).toHaveAccessibleName(
      'Léa Bernard, +€45.00, Concert tickets · 12:42'
    );
  });

  it('shows the fee beside the amount', async () => {
    await renderRow({ kind: 'atm', amountMinor: -2000, feeMinor: 100 });

    expect(await screen.findByText('Fee €1.00')).toBeOnTheScreen();
  });

  it('gives the reason for a declined payment', async () => {
    await renderRow({ status: 'failed', failureReason: 'card_frozen' });

    expect(await screen.findByText('Declined · card frozen')).toBeOnTheScreen();
  });

  it('shows the time instead of a reason that it does not know', async () => {
    await renderRow({ status: 'failed', failureReason: 'future_reason' });

    expect(await screen.findByText('Declined · 12:42')).toBeOnTheScreen();
  });
});
