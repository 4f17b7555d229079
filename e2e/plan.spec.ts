import { expect, test } from './fixtures';
import { formatDateAfterMonths, openSettingsRow } from './support/plans';

test('acceptance 6: subscribing yearly shows Premium, a renewal in 12 months and 0/10 transfers', async ({
  app,
  devServer,
  t,
}) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'plan');

  await app.pressButton('Subscribe yearly');

  await expect(
    app.getText(`Renews on ${await formatDateAfterMonths(devServer, 12)}`)
  ).toBeVisible();
  await expect(
    app.page.getByRole('heading', { name: 'Premium' })
  ).toBeVisible();
  await expect(app.getText(/^0\/10$/)).toBeVisible();
});

test('cancelling keeps Premium until the period ends', async ({
  app,
  devServer,
  t,
}) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'plan');
  await app.page.getByRole('tab', { name: /Monthly/ }).click();
  await app.pressButton('Subscribe monthly');

  await app.pressButton('Cancel subscription');
  await app.pressButton('Stop renewing');

  await expect(
    app.getText(`Premium until ${await formatDateAfterMonths(devServer, 1)}`)
  ).toBeVisible();
});

test("another member cannot restore a member's purchase", async ({
  app,
  devServer,
  t,
}) => {
  const subscriber = await devServer.createMember({ plan: 'premium' });
  const { receipt } = await devServer.get<{ receipt: string }>(
    `/dev/store-receipts/${subscriber.userId}`
  );
  await app.openAsMember({}, { storeReceipt: receipt });
  await openSettingsRow(app, t, 'plan');

  await app.pressButton('Restore purchase');

  await expect(
    app.getText('This purchase belongs to another Florin account.')
  ).toBeVisible();
});

test('a purchase whose upload was lost arrives after a restart', async ({
  app,
  page,
  t,
}) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'plan');
  await page.route('**/plan/receipts', (route) => route.abort());
  await app.pressButton('Subscribe yearly');
  await expect(app.getText(/hasn't reached Florin yet/)).toBeVisible();
  await page.unroute('**/plan/receipts');

  await app.restart();
  await app.unlock();

  await expect(app.getText(/Free transfers 0\/10/)).toBeVisible();
});
