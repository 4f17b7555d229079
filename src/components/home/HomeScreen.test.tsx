import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderWithServices, TestServerError } from '../../../dev/testing';
import {
  buildAccount,
  buildHome,
  buildTransaction,
} from '../../../dev/testServer/routes/account';
import type { Schema } from '../../api/types';
import { HomeScreen } from './HomeScreen';

const DAY_MS = 24 * 60 * 60_000;

async function renderHome(overrides: Partial<Schema<'Home'>> = {}) {
  const environment = await renderWithServices(<HomeScreen />, {
    now: '2027-01-10T13:00',
    routes: (server) => server.on('get', '/home', () => buildHome(overrides)),
  });
  await screen.findByText('Balance');
  return environment;
}

function pullToRefresh() {
  return act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
  );
}

function failRequest(): never {
  throw new TestServerError(500, 'internal_error');
}

describe('HomeScreen', () => {
  it('shows the balance', async () => {
    await renderHome();

    expect(screen.getByText('€1,284.50')).toBeOnTheScreen();
  });

  it('labels a refund', async () => {
    await renderHome({
      recentTransactions: [
        buildTransaction({
          createdAt: '2027-01-10T12:42',
          refundedTransactionId: 'purchase-id',
        }),
      ],
    });

    expect(screen.getByText('Refund · 12:42')).toBeOnTheScreen();
  });

  it('updates the day of a transaction after a night in the background', async () => {
    const { device } = await renderHome({
      recentTransactions: [buildTransaction({ createdAt: '2027-01-10T12:42' })],
    });
    act(() => device.update({ appStatus: 'background' }));

    const clockOffsetMs = device.getState().clockOffsetMs + DAY_MS;
    await act(async () =>
      device.update({ clockOffsetMs, appStatus: 'active' })
    );

    expect(screen.getByText('Groceries · Yesterday')).toBeOnTheScreen();
  });

  it('shows the free uses of the month', async () => {
    await renderHome();

    expect(
      screen.getByRole('button', { name: 'Free transfers 1/3 · ATM free 0/0' })
    ).toBeOnTheScreen();
  });

  it('describes the chart in text', async () => {
    await renderHome();

    expect(
      screen.getByRole('button', {
        name: '€442.50 spent in January. Groceries €268.40, Eating out €174.10',
      })
    ).toBeOnTheScreen();
  });

  it('offers to add money before the first transaction', async () => {
    await renderHome({ recentTransactions: [] });

    expect(screen.getByRole('button', { name: 'Add money' })).toBeOnTheScreen();
  });

  it('disables Send when the network is offline', async () => {
    const { device } = await renderHome();

    act(() => device.update({ isOnline: false }));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('says when the offline data was last updated', async () => {
    const { device } = await renderHome({ serverTime: '2027-01-10T12:44' });

    act(() => device.update({ isOnline: false }));

    expect(
      screen.getByText("You're offline · Last updated 12:44")
    ).toBeOnTheScreen();
  });

  it('lets a frozen account top up but not send', async () => {
    await renderHome({ account: buildAccount({ status: 'frozen' }) });

    expect(screen.getByRole('button', { name: 'Top up' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows the amount owed', async () => {
    await renderHome({
      account: buildAccount({ balanceMinor: 0, owedMinor: 1250 }),
    });

    expect(screen.getByText('You owe €12.50')).toBeOnTheScreen();
  });

  it('shows the new balance after a pull', async () => {
    const { server } = await renderHome();
    server.on('get', '/home', () =>
      buildHome({ account: buildAccount({ balanceMinor: 900 }) })
    );

    await pullToRefresh();

    expect(await screen.findByText('€9.00')).toBeOnTheScreen();
  });

  it('keeps the cached balance when a refresh fails', async () => {
    const { server } = await renderHome({ serverTime: '2027-01-10T12:44' });
    server.on('get', '/home', failRequest);

    await pullToRefresh();

    expect(
      await screen.findByText("Couldn't refresh · Last updated 12:44")
    ).toBeOnTheScreen();
    expect(screen.getByText('€1,284.50')).toBeOnTheScreen();
  });

  it('loads again on Retry when nothing is cached', async () => {
    const { server } = await renderWithServices(<HomeScreen />, {
      routes: (testServer) => testServer.on('get', '/home', failRequest),
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.on('get', '/home', () => buildHome());

    fireEvent.press(retryButton);

    expect(await screen.findByText('€1,284.50')).toBeOnTheScreen();
  });
});
