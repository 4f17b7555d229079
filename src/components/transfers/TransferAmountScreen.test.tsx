import { screen } from '@testing-library/react-native';

import type { Schema } from '../../api/types';
import { buildHome, buildLimits } from '../../../dev/testServer/routes/account';
import {
  buildBeneficiary,
  MEMBER_PAYEE,
} from '../../../dev/testServer/routes/transfers';
import {
  enterCode,
  openRoute,
  renderApp,
  type TestServer,
  TestServerError,
} from '../../../dev/testing';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { createBankPayee } from './payees';

const BANK_PAYEE = createBankPayee(
  buildBeneficiary({ name: 'Ana Weber', referenceMaxLength: 18 }),
  'EUR'
);

async function openAmount(
  payee: Schema<'Payee'>,
  routes?: (server: TestServer) => void
) {
  const environment = await renderApp({ routes });
  await openRoute('TransferAmount', { payee });
  return environment;
}

async function continueWithNameCheck(nameCheck: Schema<'NameCheck'>) {
  const { server } = await openAmount(BANK_PAYEE);
  server.on('post', '/beneficiaries/{id}/name-check', () => nameCheck);
  await enterCode('20');
  await pressButton('Continue');
  return server;
}

it('shows the free transfers that are left before this one', async () => {
  await openAmount(MEMBER_PAYEE);

  expect(await screen.findByText('Free · 2 left this month')).toBeOnTheScreen();
});

it('shows the fee when no free transfer is left', async () => {
  const usage = { ...buildHome().usage, freeTransfersUsed: 3 };

  await openAmount(MEMBER_PAYEE, (server) =>
    server.on('get', '/limits', () => buildLimits({ usage }))
  );

  expect(await screen.findByText(/€0.50 fee/)).toBeOnTheScreen();
});

it('drafts the typed amount and note', async () => {
  const { server } = await openAmount(MEMBER_PAYEE);

  await enterCode('45');
  await typeText('Add a note', 'Concert tickets');
  await pressButton('Continue');

  expect(server.getRequests('post', '/transfers/drafts')[0]?.body).toEqual({
    type: 'member',
    recipientUserId: MEMBER_PAYEE.recipientUserId,
    amountMinor: 4500,
    note: 'Concert tickets',
  });
});

it('shows a refusal until the amount changes', async () => {
  const { server } = await openAmount(MEMBER_PAYEE);
  server.on('post', '/transfers/drafts', () => {
    throw new TestServerError(422, 'insufficient_funds', {
      field: 'amountMinor',
    });
  });
  await enterCode('4500');
  await pressButton('Continue');
  await screen.findByText(/Insufficient funds/);

  await pressButton('Delete');

  expect(screen.queryByText(/Insufficient funds/)).toBeNull();
});

it('keeps a reference that is too long and blocks Continue', async () => {
  await openAmount(BANK_PAYEE);
  await enterCode('20');

  await typeText('Add a reference', 'Deposit for the summer house');

  expect(
    screen.getByDisplayValue('Deposit for the summer house')
  ).toBeOnTheScreen();
  expect(screen.getByText(/18 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('goes straight to Review when the name matches', async () => {
  await continueWithNameCheck({ outcome: 'match' });

  expect(await screen.findByText('Name matches')).toBeOnTheScreen();
});

it("saves the holder's name from a close match", async () => {
  const server = await continueWithNameCheck({
    outcome: 'close_match',
    holderName: 'Anna Weber',
  });

  await pressButton('Use this name');

  expect(await screen.findByText('Name matches')).toBeOnTheScreen();
  expect(server.getRequests('post', '/beneficiaries')[0]?.body).toMatchObject({
    name: 'Anna Weber',
  });
});

it.each([
  ['no_match', "Name doesn't match"],
  ['unavailable', 'Not checked'],
] as const)(
  'asks before Review and repeats the warning there for %s',
  async (outcome, expectedSummary) => {
    await continueWithNameCheck({ outcome });

    await pressButton('Continue anyway');

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  }
);
