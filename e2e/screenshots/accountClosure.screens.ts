import { Onboarding } from '../support/onboarding';
import { addPayoutAccount, openSettingsRow } from '../support/plans';
import { setTransferSettings } from '../support/transfers';
import { type DevServer, expect, type Member, test } from './fixtures';

async function authorizePayment(
  devServer: DevServer,
  { userId }: Member,
  amountMinor: number
): Promise<string> {
  const payment = {
    userId,
    kind: 'card',
    amountMinor,
    merchant: 'Atelier Nord',
  };
  const { paymentId } = await devServer.post<{ paymentId: string }>(
    '/dev/card-payments',
    payment
  );
  return `/dev/card-payments/${paymentId}`;
}

test.afterEach(({ devServer }) => setTransferSettings(devServer));

test('export', async ({ app, page, t, capture }) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'exportData');
  await capture('export');

  await page.route('**/data-export', (route) => route.abort());
  await app.pressButton(t('accountClosure.export.action'));
  await app.enterCode();
  await expect(app.getText(t('errors.network_error'))).toBeVisible();
  await capture('export-failed');
});

test('deletion', async ({ app, t, capture }) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'requestDeletion');
  await expect(app.getText(t('accountClosure.deletion.kept'))).toBeVisible();
  await capture('deletion');

  await app.pressButton(t('accountClosure.deletion.action'));
  await capture('deletion-confirm');

  await app.pressButton(t('accountClosure.deletion.confirm'));
  await app.enterCode();
  await expect(
    app.getText(t('accountClosure.deletion.doneTitle'))
  ).toBeVisible();
  await capture('deletion-requested');
});

test('deletion of a prospect', async ({ app, devServer, t, capture }) => {
  await new Onboarding(app, devServer, t).openAsProspect();
  await app.pressButton(t('onboarding.menu.title'));
  await app.pressButton(t('onboarding.menu.requestDeletion'));
  await expect(
    app.getText(t('accountClosure.deletion.prospectDescription'))
  ).toBeVisible();
  await capture('deletion-prospect');

  await app.pressButton(t('accountClosure.deletion.action'));
  await app.pressButton(t('accountClosure.deletion.confirm'));
  await expect(
    app.getText(t('accountClosure.deletion.doneTitle'))
  ).toBeVisible();
  await capture('deletion-prospect-requested');
});

test('closing with a remainder', async ({ app, devServer, t, capture }) => {
  test.slow();
  const member = await devServer.createMember({
    balanceMinor: 128_450,
    plan: 'premium',
  });
  await addPayoutAccount(devServer, member);
  await setTransferSettings(devServer, { payoutMode: 'hold' });
  await app.openAs(member);
  await openSettingsRow(app, t, 'requestDeletion');
  await expect(
    app.getText(t('accountClosure.notices.subscription'))
  ).toBeVisible();
  await capture('deletion-balance');

  await app.pressButton(t('accountClosure.deletion.payOut'));
  await capture('close');

  await app.pressButton(t('accountClosure.close.chooseBank'));
  await expect(app.getButton(/^Anna Weber/)).toBeVisible();
  await capture('close-bank-account');

  await app.pressButton(/^Anna Weber/);
  await expect(app.getButton(t('accountClosure.payout.confirm'))).toBeVisible();
  await capture('close-confirm');

  await app.pressButton(t('accountClosure.payout.confirm'));
  await app.enterCode();
  await expect(
    app.getText(t('accountClosure.progress.headline'))
  ).toBeVisible();
  await capture('paying-out');

  await setTransferSettings(devServer, { payoutMode: 'fail' });
  await expect(
    app.getText(t('accountClosure.progress.actionHeadline'))
  ).toBeVisible();
  await capture('payout-failed');
});

test('closing with a pending payment', async ({
  app,
  devServer,
  t,
  capture,
}) => {
  const member = await devServer.createMember({ balanceMinor: 1000 });
  const paymentPath = await authorizePayment(devServer, member, 1000);
  await app.openAs(member);
  await openSettingsRow(app, t, 'closeAccount');
  await app.pressButton(t('accountClosure.close.action'));
  await app.getButton(t('accountClosure.close.confirm'), true).click();
  await app.enterCode();
  await expect(
    app.getText(t('accountClosure.progress.pendingHint'))
  ).toBeVisible();
  await capture('pending-items');

  await devServer.post(`${paymentPath}/clearing`, { amountMinor: 1250 });
  await expect(
    app.getButton(t('accountClosure.notices.owedAction'))
  ).toBeVisible();
  await capture('amount-owed');
});

test('a closed account', async ({ app, devServer, t, capture }) => {
  const member = await devServer.createMember({ balanceMinor: 5900 });
  const paymentPath = await authorizePayment(devServer, member, 5900);
  await devServer.post(`${paymentPath}/clearing`);
  await devServer.sendAs(member, 'POST', '/closure', {});
  await app.openAs(member);
  await openSettingsRow(app, t, 'closeAccount');
  await expect(
    app.getButton(t('accountClosure.closed.statements'))
  ).toBeVisible();
  await capture('closed');

  await devServer.post(`${paymentPath}/refund`);
  await expect(app.getButton(t('accountClosure.contactSupport'))).toBeVisible();
  await capture('payable');
});

test('loading', async ({ app, page, t, capture }) => {
  await app.openAsMember();
  await page.route('**/closure', () => {});
  await openSettingsRow(app, t, 'closeAccount');
  await capture('loading');
});
