import { act, screen } from '@testing-library/react-native';

import {
  enterCode,
  openRoute,
  pressButton,
  renderApp,
  TestServerError,
} from '../../../dev/testing';
import { buildClosure } from '../../../dev/testServer/routes/plans';
import type { Schema } from '../../api/types';

async function openDeletion(closure?: Partial<Schema<'Closure'>>) {
  const environment = await renderApp({
    routes: (server) =>
      closure && server.on('get', '/closure', () => buildClosure(closure)),
  });
  await openRoute('RequestDeletion');
  return environment;
}

async function confirmDeletion() {
  await pressButton('Request data deletion');
  await pressButton('Delete my data');
  await enterCode();
}

it('shows until when the legal records are kept', async () => {
  await openDeletion();

  expect(
    await screen.findByText(
      /Identity and payment records, until 10 January 2032/
    )
  ).toBeOnTheScreen();
});

it('sends no request before the second step', async () => {
  const { server } = await openDeletion();

  await pressButton('Request data deletion');

  expect(await screen.findByText('Delete your data?')).toBeOnTheScreen();
  expect(server.getRequests('post', '/deletion')).toEqual([]);
});

it('shows the erasure date after a confirmed request', async () => {
  await openDeletion();

  await confirmDeletion();

  expect(await screen.findByText('17 January 2027')).toBeOnTheScreen();
});

it("shows the server's refusal in the sheet", async () => {
  const { server } = await openDeletion();
  server.on('post', '/deletion', () => {
    throw new TestServerError(422, 'pending_items');
  });

  await confirmDeletion();

  expect(
    await screen.findByText(/A payment is still pending/)
  ).toBeOnTheScreen();
});

it('offers the payout when money is left', async () => {
  await openDeletion({ balanceMinor: 40 });

  await pressButton('Pay out and close');

  expect(await screen.findByText('We pay out your €0.40')).toBeOnTheScreen();
});

it.each([{ hasPendingItems: true }, { owedMinor: 250 }])(
  'disables the request for %j',
  async (closure) => {
    await openDeletion(closure);

    expect(
      await screen.findByRole('button', { name: 'Request data deletion' })
    ).toBeDisabled();
  }
);

it('disables the request when the network is offline', async () => {
  const { device } = await openDeletion();
  const button = await screen.findByRole('button', {
    name: 'Request data deletion',
  });

  act(() => device.update({ isOnline: false }));

  expect(button).toBeDisabled();
});

it('tells a prospect that nothing is kept', async () => {
  await openDeletion({ step: 'no_account' });

  expect(await screen.findByText(/so we delete everything/)).toBeOnTheScreen();
});
