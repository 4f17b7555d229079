import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schema } from '../../api/types';
import { buildTransfer } from '../../../dev/testServer/routes/transfers';
import {
  enterCode,
  openRoute,
  renderApp,
  restartApp,
  type TestServer,
  TestServerError,
  TestServerTimeout,
  unlockApp,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/userActions';

const REQUEST: Schema<'TransferDraftRequest'> = {
  type: 'member',
  amountMinor: 4500,
};

async function openReview(draft = buildTransfer()) {
  const environment = await renderApp({ now: draft.createdAt });
  await openRoute('TransferReview', { draft, request: REQUEST });
  return environment;
}

async function confirmTransfer() {
  await pressButton('Confirm and send');
  await enterCode();
}

function failSubmission(server: TestServer, error: Error) {
  server.on('post', '/transfers', () => {
    throw error;
  });
}

function reportTransfer(
  server: TestServer,
  overrides: Partial<Schema<'Transfer'>>
) {
  server.on('get', '/transfers/{id}', () => buildTransfer(overrides));
}

it('submits the reviewed amount and fee, and shows the result', async () => {
  const { server } = await openReview(
    buildTransfer({ feeMinor: 50, totalMinor: 4550 })
  );

  await confirmTransfer();

  expect(await screen.findByText('Sent to Léa B.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/transfers')[0]?.body).toMatchObject({
    amountMinor: 4500,
    feeMinor: 50,
  });
});

it('sends one request when Confirm is pressed twice', async () => {
  const { server } = await openReview();
  const button = await screen.findByRole('button', {
    name: 'Confirm and send',
  });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await enterCode();

  await screen.findByText('Sent to Léa B.');
  expect(server.getRequests('post', '/transfers')).toHaveLength(1);
});

it('disables Confirm when the network is offline', async () => {
  const { device } = await openReview();

  await act(async () => device.update({ isOnline: false }));

  expect(
    screen.getByRole('button', { name: 'Confirm and send' })
  ).toBeDisabled();
});

it('warns when the payee recently got the same amount', async () => {
  await openReview(
    buildTransfer({
      review: {
        balanceAfterMinor: 100,
        duplicateSentAt: '2027-01-10T11:55:00Z',
      },
    })
  );

  expect(
    screen.getByText(/You sent €45.00 to this recipient/)
  ).toBeOnTheScreen();
});

it('shows the new total without sending again when the fee has changed', async () => {
  const { server } = await openReview();
  failSubmission(server, new TestServerError(409, 'fee_changed'));
  server.on('post', '/transfers/drafts', () =>
    buildTransfer({ feeMinor: 50, totalMinor: 4550 })
  );

  await confirmTransfer();

  expect(await screen.findByText('€45.50')).toBeOnTheScreen();
  expect(screen.getByText(/The fee has changed/)).toBeOnTheScreen();
  expect(server.getRequests('post', '/transfers')).toHaveLength(1);
});

it('replaces Confirm with a refresh when the quote has expired', async () => {
  const { device } = await openReview(
    buildTransfer({ rate: '0.85', quoteExpiresAt: '2027-01-10T12:01:00Z' })
  );

  await act(async () =>
    device.update({ clockOffsetMs: device.getState().clockOffsetMs + 61_000 })
  );

  expect(
    await screen.findByRole('button', { name: 'Refresh quote' })
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm and send' })).toBeNull();
});

it.each([
  ['a timeout', new TestServerTimeout()],
  ['a server error', new TestServerError(500, 'internal_error')],
  ['a reused nonce', new TestServerError(409, 'nonce_reused')],
])('looks up the result after %s', async (_, error) => {
  const { server } = await openReview();
  failSubmission(server, error);
  reportTransfer(server, { status: 'completed' });

  await confirmTransfer();

  expect(await screen.findByText('Sent to Léa B.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/transfers')).toHaveLength(1);
});

it('shows the result of a lost reply after a restart, and sends nothing again', async () => {
  const environment = await openReview();
  failSubmission(environment.server, new TestServerTimeout());
  await confirmTransfer();
  await screen.findByText('Checking your transfer');
  reportTransfer(environment.server, { status: 'completed' });

  await restartApp(environment);
  await unlockApp();

  expect(await screen.findByText('Sent to Léa B.')).toBeOnTheScreen();
  expect(environment.server.getRequests('post', '/transfers')).toHaveLength(1);
});

it('looks nothing up after a restart when the server refused the submission', async () => {
  const environment = await openReview();
  failSubmission(
    environment.server,
    new TestServerError(422, 'insufficient_funds')
  );
  await confirmTransfer();
  await screen.findByText(/Insufficient funds/);

  await restartApp(environment);
  await unlockApp();

  await screen.findByRole('button', { name: 'Send' });
  expect(environment.server.getRequests('get', '/transfers/{id}')).toEqual([]);
});

it('blocks another transfer while one is unresolved', async () => {
  const { server } = await openReview();
  failSubmission(server, new TestServerTimeout());
  await confirmTransfer();
  await pressButton('Close');

  await openRoute('TransferReview', {
    draft: buildTransfer({ id: 'second-draft' }),
    request: REQUEST,
  });

  expect(
    await screen.findByText(/Check what happened to your €45.00 transfer/)
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Confirm and send' })
  ).toBeDisabled();
});
