import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  openRoute,
  pressButton,
  renderApp,
  TestServerError,
} from '../../../dev/testing';
import { buildTransaction } from '../../../dev/testServer/routes/account';
import { buildChallenge } from '../../../dev/testServer/routes/cards';
import type { Schema } from '../../api/types';

const transactionId = buildTransaction().id;

async function openTransaction(overrides?: Partial<Schema<'Transaction'>>) {
  const environment = await renderApp();
  if (overrides) {
    environment.server.on('get', '/transactions/{id}', () =>
      buildTransaction(overrides)
    );
  }
  await openRoute('TransactionDetail', { transactionId });
  return environment;
}

async function chooseCategory(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: /^Category/ }));
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('TransactionDetailScreen', () => {
  it('adds the fee to the total', async () => {
    await openTransaction({ kind: 'atm', amountMinor: -2000, feeMinor: 100 });

    expect(await screen.findByText('−€21.00')).toBeOnTheScreen();
  });

  it('shows a foreign amount in the exponent of its currency', async () => {
    await openTransaction({
      originalAmountMinor: 3800,
      originalCurrency: 'JPY',
      originalExponent: 0,
    });

    expect(await screen.findByText('¥3,800')).toBeOnTheScreen();
  });

  it('returns to a refund from its purchase', async () => {
    const { server } = await renderApp();
    const refund = buildTransaction({
      id: '01943e5c-0000-7000-8000-0000000000b3',
      amountMinor: 1000,
      refundedTransactionId: transactionId,
    });
    server.on('get', '/transactions/{id}', ({ params }) =>
      params.id === refund.id ? refund : buildTransaction()
    );
    server.on('get', '/transactions/{id}/card-payment', () => ({
      card: buildChallenge().card,
      refundedMinor: 0,
    }));
    await openRoute('TransactionDetail', { transactionId: refund.id });
    await pressButton('Refund of View purchase');

    await pressButton('Back');

    expect(screen.getByText('+€10.00')).toBeOnTheScreen();
  });

  it('opens offline from the cached Home', async () => {
    const { device } = await renderApp();
    await screen.findByText('Marché Bastille');
    act(() => device.update({ isOnline: false }));

    await openRoute('TransactionDetail', { transactionId });

    expect(
      screen.getByRole('heading', { name: 'Marché Bastille' })
    ).toBeOnTheScreen();
  });

  it('opens offline from a loaded page of Activity', async () => {
    const { device, server } = await renderApp();
    const olderTransaction = buildTransaction({
      id: '01943e5c-0000-7000-8000-0000000000b2',
      counterparty: 'Chez Paulette',
    });
    server.on('get', '/transactions', () => ({ items: [olderTransaction] }));
    await openRoute('Tabs', { screen: 'Activity' });
    const row = await screen.findByRole('button', { name: /^Chez Paulette/ });
    act(() => device.update({ isOnline: false }));

    fireEvent.press(row);

    expect(
      await screen.findByRole('heading', { name: 'Chez Paulette' })
    ).toBeOnTheScreen();
  });

  it('says when the transaction does not exist', async () => {
    await renderApp();

    await openRoute('TransactionDetail', {
      transactionId: '01943e5c-0000-7000-8000-00000000ffff',
    });

    expect(
      await screen.findByText('We could not find this.')
    ).toBeOnTheScreen();
  });

  it('shows the new category after saving', async () => {
    await openTransaction();
    await chooseCategory('Health');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(
      await screen.findByRole('button', { name: 'Category Health' })
    ).toBeOnTheScreen();
  });

  it('sends the choice to always use the category for the merchant', async () => {
    const { server } = await openTransaction();
    await chooseCategory('Health');

    fireEvent(
      screen.getByRole('switch', { name: 'Always for this merchant' }),
      'valueChange',
      true
    );
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Category changed');

    expect(
      server.getRequests('patch', '/transactions/{id}/category')
    ).toMatchObject([
      { body: { category: 'health', alwaysForMerchant: true } },
    ]);
  });

  it('offers no merchant rule for a withdrawal', async () => {
    await openTransaction({ kind: 'atm', category: 'cash' });
    await screen.findByText('Cash withdrawal');

    await chooseCategory('Travel');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('keeps the choice when saving fails', async () => {
    const { server } = await openTransaction();
    server.on('patch', '/transactions/{id}/category', () => {
      throw new TestServerError(500, 'internal_error');
    });
    await chooseCategory('Health');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(
      await screen.findByText('Something went wrong on our side. Try again.')
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Health' })).toBeChecked();
  });
});
