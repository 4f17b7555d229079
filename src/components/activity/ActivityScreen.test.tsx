import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  openRoute,
  renderApp,
  type TestServer,
  TestServerError,
} from '../../../dev/testing';
import { buildTransaction } from '../../../dev/testServer/routes/account';
import type { Schema } from '../../api/types';

const SEARCH_LABEL = 'Search by name, note or amount';

function buildPayment(
  counterparty: string,
  createdAt = '2027-01-10T11:00:00Z'
) {
  return buildTransaction({ id: counterparty, counterparty, createdAt });
}

async function openActivity(
  listTransactions: (query: Record<string, string>) => Schema<'TransactionPage'>
) {
  const environment = await renderApp({
    now: '2027-01-10T12:00:00Z',
    routes: (server) =>
      server.on('get', '/transactions', ({ query }) => listTransactions(query)),
  });
  await openRoute('Tabs', { screen: 'Activity' });
  return environment;
}

const getLastQuery = (server: TestServer) =>
  server.getRequests('get', '/transactions').at(-1)?.query;

const reachListEnd = () =>
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

it('gives each day one heading', async () => {
  await openActivity(() => ({
    items: [
      buildPayment('Bakery'),
      buildPayment('Metro'),
      buildPayment('Cinema', '2027-01-09T12:00:00Z'),
    ],
  }));

  await screen.findByText('Cinema');
  expect(screen.getAllByRole('heading', { name: /day$/ })).toHaveLength(2);
});

it('loads the next page at the end of the list', async () => {
  await openActivity(({ cursor }) =>
    cursor === 'second'
      ? { items: [buildPayment('Cinema')] }
      : { items: [buildPayment('Bakery')], nextCursor: 'second' }
  );
  await screen.findByText('Bakery');

  reachListEnd();

  expect(await screen.findByText('Cinema')).toBeOnTheScreen();
});

it('retries a failed next page below the loaded rows', async () => {
  const { server } = await openActivity(({ cursor }) => {
    if (cursor) {
      throw new TestServerError(503, 'service_unavailable');
    }
    return { items: [buildPayment('Bakery')], nextCursor: 'second' };
  });
  await screen.findByText('Bakery');
  reachListEnd();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/transactions', () => ({
    items: [buildPayment('Cinema')],
  }));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Cinema')).toBeOnTheScreen();
  expect(screen.getByText('Bakery')).toBeOnTheScreen();
});

it('sends one search for a burst of typing', async () => {
  const { server } = await openActivity(() => ({ items: [] }));

  for (const text of ['c', 'ca', 'café ']) {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
  }

  await screen.findByText('Nothing found');
  const queries = server
    .getRequests('get', '/transactions')
    .map(({ query }) => query.query);
  expect(queries.filter(Boolean)).toEqual(['café']);
});

it('clears the search from the no-match state', async () => {
  await openActivity(({ query }) => ({
    items: query ? [] : [buildPayment('Bakery')],
  }));
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'zebra');

  fireEvent.press(
    await screen.findByRole('button', { name: 'Show everything' })
  );

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

it('combines the direction and category filters', async () => {
  const { server } = await openActivity(() => ({ items: [] }));

  fireEvent.press(screen.getByRole('radio', { name: 'Money out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Category' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Transport' }));

  await waitFor(() =>
    expect(getLastQuery(server)).toMatchObject({
      direction: 'out',
      category: 'transport',
    })
  );
});

it('shows a new transaction after a live event', async () => {
  const items = [buildPayment('Bakery')];
  const { server } = await openActivity(() => ({ items }));
  await screen.findByText('Bakery');

  items.unshift(buildPayment('Metro'));
  act(() => server.emit({ type: 'account_changed' }));

  expect(await screen.findByText('Metro')).toBeOnTheScreen();
});

it("falls back to Home's cached transactions while offline", async () => {
  const { device } = await renderApp();
  await screen.findByText('Marché Bastille');
  act(() => device.update({ isOnline: false }));

  await openRoute('Tabs', { screen: 'Activity' });

  expect(screen.getByText(/^Older transactions will load/)).toBeOnTheScreen();
  expect(screen.getByText('Marché Bastille')).toBeOnTheScreen();
});

it('invites a member without history to top up', async () => {
  await openActivity(() => ({ items: [] }));

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
