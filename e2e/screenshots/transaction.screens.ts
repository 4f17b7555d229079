import type { Route } from '@playwright/test';
import { expect, test } from './fixtures';

test('a card payment and its category', async ({
  app,
  page,
  devServer,
  t,
  capture,
}) => {
  const { userId } = await app.openAsMember({ balanceMinor: 10000 });
  await devServer.post('/dev/card-payments', {
    userId,
    kind: 'card',
    merchant: 'Marché Bastille',
    amountMinor: 2380,
    requires3ds: false,
  });
  await app.pressButton(/^Marché Bastille/);
  await expect(app.getText(/•••• \d{4}/)).toBeVisible();
  await capture('card-payment');

  await app.pressButton(t('transaction.category'));
  await page
    .getByRole('radio', { name: t('common.categories.leisure') })
    .click();
  await capture('category');

  await app.pressButton(t('common.save'));
  await expect(app.getText(t('transaction.categorySheet.saved'))).toBeVisible();
  await capture('category-saved');
});

test('a transaction opened from a notification', async ({
  app,
  page,
  t,
  capture,
}) => {
  await app.openAsMember();
  const request = new Promise<Route>((resolve) =>
    page.route('**/transactions/*', resolve)
  );
  await app.updateDevice({
    pressedNotification: {
      topic: 'card_payment',
      targetId: crypto.randomUUID(),
    },
  });
  const route = await request;
  await capture('loading');

  await route.abort();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('error');
});

test('an incoming bank transfer', async ({ app, devServer, t, capture }) => {
  const { userId } = await app.openAsMember();
  await devServer.post('/dev/bank-credits', {
    userId,
    amountMinor: 185000,
    senderName: 'Studio Lumen',
    reference: 'Salary',
  });
  await app.pressButton(/^Studio Lumen/);
  await expect(app.getText(t('transaction.reference'))).toBeVisible();
  await capture('bank-credit');
});
