import { TEST_DEBIT_CARDS } from '../dev/testServer/routes/account';
import { expect, test } from './fixtures';
import { enterTopUpAmount, payWithDebitCard } from './support/topUp';

test.beforeEach(async ({ app, t }) => {
  await app.openAsMember();
  await enterTopUpAmount(app, t, '50');
  await app.pressButton('Continue');
});

test('a debit card top-up raises the balance', async ({ app, t }) => {
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.succeeding);
  await expect(app.getText('Added to your account')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getText(/^€50\.00$/)).toBeVisible();
});

test('a declined card leaves the balance unchanged', async ({ app, t }) => {
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.declined);
  await expect(app.getText('Card declined')).toBeVisible();
  await app.pressButton('Close');

  await expect(app.getText('Declined · refused by your bank')).toBeVisible();
  await expect(app.getText(/^€0\.00$/)).toBeVisible();
});

test('a pending top-up completes when the bank confirms it', async ({
  app,
  devServer,
  t,
}) => {
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.pending);
  await expect(app.getText('Waiting for your bank')).toBeVisible();

  await devServer.post('/dev/charges/settle', { status: 'succeeded' });

  await expect(app.getText('Added to your account')).toBeVisible();
});

test('a top-up whose reply is lost is credited once after a restart', async ({
  app,
  page,
  t,
}) => {
  await page.route('**/top-ups/*', (route) => route.abort());
  await page.route('**/top-ups', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.succeeding);
  await expect(app.getText('Checking your top-up')).toBeVisible();
  await page.unrouteAll();

  await app.restart();
  await app.unlock();
  await expect(app.getText('Added to your account')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getText(/^€50\.00$/)).toBeVisible();
});
