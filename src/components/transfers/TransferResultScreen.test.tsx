import { act, screen } from '@testing-library/react-native';

import type { Schema } from '../../api/types';
import { buildTransfer } from '../../../dev/testServer/routes/transfers';
import { openRoute, renderApp, TestServerError } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/userActions';

async function openResult(overrides: Partial<Schema<'Transfer'>>) {
  const transfer = buildTransfer(overrides);
  const environment = await renderApp();
  environment.server.on('get', '/transfers/{id}', () => transfer);
  await openRoute('TransferResult', { transfer });
  return environment;
}

it('offers no other try while the outcome is unknown', async () => {
  await openResult({ status: 'draft' });

  expect(screen.getByText('Checking your transfer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

it('starts another try from the same values once the server says not sent', async () => {
  await openResult({
    status: 'failed',
    failureReason: 'not_sent',
    note: 'Concert tickets',
  });

  await pressButton('Try again');

  expect(screen.getByDisplayValue('Concert tickets')).toBeOnTheScreen();
});

it('reads a draft that the server has deleted as not sent', async () => {
  const { server } = await renderApp();
  server.on('get', '/transfers/{id}', () => {
    throw new TestServerError(404, 'not_found');
  });

  await openRoute('TransferResult', { transfer: buildTransfer() });

  expect(
    await screen.findByText('Not sent, nothing was taken')
  ).toBeOnTheScreen();
});

it('changes from pending to failed on a live event', async () => {
  const { server } = await openResult({ type: 'bank', status: 'submitted' });
  const failed = buildTransfer({
    type: 'bank',
    status: 'failed',
    failureReason: 'rejected',
  });
  server.on('get', '/transfers/{id}', () => failed);

  await act(async () =>
    server.emit({ type: 'transfer_changed', id: failed.id })
  );

  expect(
    await screen.findByText(/€45.00 is back in your account/)
  ).toBeOnTheScreen();
});
