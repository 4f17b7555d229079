import { expect, test } from './fixtures';

test('acceptance 10: offline, Home shows cached data with the banner and Send is disabled', async ({
  app,
}) => {
  await app.openAsMember({ balanceMinor: 128450 });
  await expect(app.getText('€1,284.50').first()).toBeVisible();

  await app.updateDevice({ isOnline: false });
  await app.restart();
  await app.unlock();

  await expect(
    app.getText(/You're offline · Last updated \d\d:\d\d/)
  ).toBeVisible();
  await expect(app.getText(/^€1,284\.50$/)).toBeVisible();
  await expect(app.getButton('Send', true)).toBeDisabled();
});

test('cached Home appears while the server has not answered', async ({
  app,
  page,
}) => {
  await app.openAsMember({ balanceMinor: 4200 });
  await expect(app.getText(/^€42\.00$/)).toBeVisible();
  await page.route('**/home', () => {});

  await app.restart();
  await app.unlock();

  await expect(app.getText(/^€42\.00$/)).toBeVisible();
});

test('a category that is set for a merchant applies to the next payment', async ({
  app,
  page,
  devServer,
}) => {
  const { userId } = await app.openAsMember({ balanceMinor: 10000 });
  const payment = {
    userId,
    kind: 'card',
    merchant: 'Atelier Nord',
    requires3ds: false,
  };
  await devServer.post('/dev/card-payments', { ...payment, amountMinor: 1200 });

  await app.pressButton(/^Atelier Nord/);
  await app.pressButton(/^Category/);
  await page.getByRole('radio', { name: 'Health' }).click();
  await page.getByRole('switch', { name: 'Always for this merchant' }).click();
  await app.pressButton('Save');
  await expect(app.getButton('Category Health')).toBeVisible();
  await app.pressButton('Back');
  await devServer.post('/dev/card-payments', { ...payment, amountMinor: 800 });

  await expect(app.getButton(/spent in \w+\. Health €20\.00$/)).toBeVisible();
});
