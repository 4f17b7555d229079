import {
  approveInvitee,
  createInvitee,
  openSettingsRow,
} from '../support/plans';
import { expect, test } from './fixtures';

test('subscribing and cancelling', async ({
  app,
  devServer,
  page,
  t,
  capture,
}) => {
  const member = await app.openAsMember({}, { billingOutcome: 'failed' });
  await openSettingsRow(app, t, 'plan');
  await expect(app.getButton(t('plan.offer.subscribe.year'))).toBeVisible();
  await capture('free');

  await page.getByRole('tab', { name: t('plan.offer.periods.month') }).click();
  await app.pressButton(t('plan.offer.subscribe.month'));
  await expect(app.getText(t('plan.problems.paymentFailed'))).toBeVisible();
  await capture('payment-failed');

  await app.updateDevice({ billingOutcome: 'succeeded' });
  await app.pressButton(t('plan.offer.subscribe.month'));
  await expect(app.getButton(t('plan.cancel.action'))).toBeVisible();
  await capture('premium');

  await approveInvitee(devServer, await createInvitee(devServer, member, {}));
  await expect(app.getText(t('plan.current.bonusHint'))).toBeVisible();
  await app.pressButton(t('plan.cancel.action'));
  await capture('cancel');

  await app.pressButton(t('plan.cancel.confirm'));
  await expect(app.getButton(t('plan.resume'))).toBeVisible();
  await capture('cancelled-with-bonus');
});

test('a referral period', async ({ app, devServer, t, capture }) => {
  const member = await devServer.createMember();
  await approveInvitee(devServer, await createInvitee(devServer, member, {}));
  await app.openAs(member);
  await openSettingsRow(app, t, 'plan');
  await expect(app.getText(t('plan.current.periods.referral'))).toBeVisible();
  await capture('referral-period');
});

test('store problems', async ({ app, page, t, capture }) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'plan');
  await app.pressButton(t('plan.restore'));
  await expect(app.getText(t('plan.problems.nothingToRestore'))).toBeVisible();
  await capture('nothing-to-restore');

  await page.route('**/plan/receipts', (route) => route.abort());
  await app.pressButton(t('plan.offer.subscribe.year'));
  await expect(app.getText(t('plan.problems.notDelivered'))).toBeVisible();
  await capture('not-delivered');

  await app.updateDevice({ billingOutcome: 'unavailable' });
  await app.pressButton(t('common.retry'));
  await expect(app.getText(t('plan.problems.unavailable'))).toBeVisible();
  await capture('billing-unavailable');
});

test('loading, error and offline', async ({ app, page, t, capture }) => {
  await app.openAsMember();
  await page.route('**/plan', () => {});
  await openSettingsRow(app, t, 'plan');
  await capture('loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route('**/plan', (route) => route.abort());
  await app.restart();
  await app.unlock();
  await openSettingsRow(app, t, 'plan');
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('error');

  await page.unrouteAll();
  await app.pressButton(t('common.retry'));
  await expect(app.getButton(t('plan.restore'))).toBeVisible();
  await app.updateDevice({ isOnline: false });
  await capture('offline');
});
