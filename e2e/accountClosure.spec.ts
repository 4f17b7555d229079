import { readFile } from 'node:fs/promises';

import type { Schema } from '../src/api/types';
import { expect } from './fixtures';
import { addPayoutAccount, openSettingsRow } from './support/plans';
import {
  ANNA_WEBER_IBAN,
  setTransferSettings,
  test,
} from './support/transfers';

// Covers the simulator's payout delay and one run of the periodic task that closes accounts.
const CLOSING_TIMEOUT_MS = 40_000;

test('acceptance 12: a deletion request with a zero balance is confirmed and recorded', async ({
  app,
  devServer,
  t,
}) => {
  const member = await app.openAsMember({ balanceMinor: 0 });
  await openSettingsRow(app, t, 'requestDeletion');
  await expect(
    app.getText(/We keep only the records that the law requires/)
  ).toBeVisible();

  await app.pressButton('Request data deletion');
  await app.pressButton('Delete my data');
  await app.enterCode();

  await expect(
    app.page.getByRole('heading', { name: 'Deletion requested' })
  ).toBeVisible();
  const user = await devServer.sendAs<Schema<'Me'>>(member, 'GET', '/me');
  expect(user.deletionRequestedAt).toMatch(/^\d{4}-\d{2}-\d{2}T/);
});

test('an account with €0.40 is paid out and closed', async ({
  app,
  send,
  t,
}) => {
  test.slow();
  await app.openAsMember({ balanceMinor: 40 });
  await openSettingsRow(app, t, 'requestDeletion');

  await app.pressButton('Pay out and close');
  await app.pressButton('Choose a bank account');
  await app.pressButton('Add a bank account');
  await send.fillField(t('transfers.fields.name'), 'Anna Weber');
  await send.fillField('IBAN', ANNA_WEBER_IBAN);
  await app.pressButton(t('transfers.beneficiaries.save'));
  await app.pressButton('Pay out and close');
  await app.enterCode();

  await expect(app.getText('We sent €0.40 to Anna Weber.')).toBeVisible({
    timeout: CLOSING_TIMEOUT_MS,
  });
});

test('a failed closing payout can be sent again', async ({
  app,
  devServer,
  t,
}) => {
  test.slow();
  const member = await app.openAsMember({ balanceMinor: 2500 });
  const beneficiary = await addPayoutAccount(devServer, member);
  await setTransferSettings(devServer, { payoutMode: 'fail' });
  await devServer.sendAs(member, 'POST', '/closure', {
    beneficiaryId: beneficiary.id,
  });
  await openSettingsRow(app, t, 'closeAccount');
  await expect(
    app.getText(/The payout to Anna Weber didn't go through/)
  ).toBeVisible();
  await setTransferSettings(devServer);

  await app.pressButton('Choose a bank account');
  await app.pressButton(/^Anna Weber/);
  await app.pressButton('Pay out and close');
  await app.enterCode();

  await expect(app.getText('We sent €25.00 to Anna Weber.')).toBeVisible({
    timeout: CLOSING_TIMEOUT_MS,
  });
});

test("the export is a JSON file with the member's data", async ({
  app,
  page,
  t,
}) => {
  const member = await app.openAsMember({ balanceMinor: 1250 });
  await openSettingsRow(app, t, 'exportData');
  const download = page.waitForEvent('download');

  await app.pressButton('Export my data');
  await app.enterCode();

  const { data } = JSON.parse(
    await readFile(await (await download).path(), 'utf8')
  );
  expect(data).toMatchObject({
    profile: { email: member.email },
    account: { transactions: [{ amountMinor: 1250 }] },
  });
});
