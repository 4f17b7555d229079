import { screen, waitFor } from '@testing-library/react-native';

import {
  enterCode,
  openRoute,
  pressButton,
  renderApp,
} from '../../../dev/testing';
import {
  buildClosure,
  buildPlanOverview,
} from '../../../dev/testServer/routes/plans';
import { buildBeneficiary } from '../../../dev/testServer/routes/transfers';
import type { Schema } from '../../api/types';

async function openClosure(closure: Partial<Schema<'Closure'>>) {
  const environment = await renderApp({
    routes: (server) =>
      server.on('get', '/closure', () => buildClosure(closure)),
  });
  await openRoute('CloseAccount');
  return environment;
}

it('closes an empty account without a bank account', async () => {
  await renderApp();
  await openRoute('CloseAccount');

  await pressButton('Close my account');
  await pressButton('Close account');
  await enterCode();

  expect(
    await screen.findByText('Thank you for using Florin.')
  ).toBeOnTheScreen();
});

it('sends the chosen bank account for a remainder', async () => {
  const { server } = await openClosure({ balanceMinor: 40 });

  await pressButton('Choose a bank account');
  await pressButton(/^Anna Weber/);
  await pressButton('Pay out and close');
  await enterCode();

  await waitFor(() =>
    expect(server.getRequests('post', '/closure')[0]?.body).toEqual({
      beneficiaryId: buildBeneficiary().id,
    })
  );
});

it('warns that a store subscription keeps renewing', async () => {
  await renderApp({
    routes: (server) =>
      server.on('get', '/plan', () =>
        buildPlanOverview({ plan: 'premium', willRenew: true })
      ),
  });

  await openRoute('CloseAccount');

  expect(
    await screen.findByText(/Closing doesn't stop your Premium subscription/)
  ).toBeOnTheScreen();
});

it('shows the payout in progress', async () => {
  await openClosure({
    step: 'paying_out',
    payout: {
      amountMinor: 40,
      beneficiaryName: 'Anna Weber',
      status: 'pending',
    },
  });

  expect(
    await screen.findByText('€0.40 on its way to Anna Weber')
  ).toBeOnTheScreen();
});

it('asks for another bank account after a failed payout', async () => {
  await openClosure({
    step: 'awaiting_beneficiary',
    balanceMinor: 40,
    payout: {
      amountMinor: 40,
      beneficiaryName: 'Anna Weber',
      status: 'failed',
    },
  });

  expect(await screen.findByText(/Your €0.40 is safe here/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose a bank account' })
  ).toBeEnabled();
});

it('offers a top-up for an amount owed', async () => {
  await openClosure({ step: 'awaiting_repayment', owedMinor: 250 });

  expect(
    await screen.findByText(/You owe €2.50 for a card payment/)
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Top up' })).toBeOnTheScreen();
});

it('opens an e-mail to support for a payable amount', async () => {
  const { device } = await openClosure({ step: 'closed', payableMinor: 750 });

  await pressButton('Contact support');

  expect(device.getState().openedUrl).toMatch(/^mailto:support@/);
});
