import type { Route } from '@playwright/test';
import { TEST_DEBIT_CARDS } from '../../dev/testServer/routes/account';
import type { Schema } from '../../src/api/types';
import {
  enterTopUpAmount,
  fillDebitCard,
  payWithDebitCard,
} from '../support/topUp';
import { expect, test } from './fixtures';

const CAMILLE = {
  firstName: 'Camille',
  lastName: 'Martin',
  balanceMinor: 128450,
};

test('by debit card', async ({ app, devServer, t, capture }) => {
  await app.openAsMember(CAMILLE);
  await enterTopUpAmount(app, t, '6000');
  await expect(app.getButton(t('common.continue'))).toBeDisabled();
  await capture('amount-too-high');

  await app.getButton(t('common.delete'), true).click({ clickCount: 2 });
  await capture('amount');

  await app.pressButton(t('common.continue'));
  await app.pressButton(t('topUp.card.submit', { amount: '' }));
  await expect(app.getText(t('topUp.card.errors.cvv'))).toBeVisible();
  await capture('card-errors');

  await fillDebitCard(app, t, TEST_DEBIT_CARDS.declined);
  await capture('card');

  await app.pressButton(t('topUp.card.submit', { amount: '' }));
  await expect(
    app.getText(t('topUp.result.card_declined.title'))
  ).toBeVisible();
  await capture('declined');

  await app.pressButton(t('topUp.result.tryAnotherCard'));
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.pending);
  await expect(app.getText(t('topUp.result.pending.title'))).toBeVisible();
  await capture('pending');

  await devServer.post('/dev/charges/settle', { status: 'succeeded' });
  await expect(app.getText(t('topUp.result.completed.title'))).toBeVisible();
  await capture('completed');
});

test('without an answer', async ({ app, page, t, capture }) => {
  await app.openAsMember(CAMILLE);
  await page.route(/\/top-ups/, (route) => route.abort());
  await enterTopUpAmount(app, t, '50');
  await app.pressButton(t('common.continue'));
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.succeeding);
  await expect(app.getText(t('topUp.result.unknown.title'))).toBeVisible();
  await capture('unknown');

  await page.unrouteAll();
  await expect(app.getText(t('topUp.result.notReceived.title'))).toBeVisible();
  await capture('not-received');
});

test('a card that could not be charged', async ({ app, page, t, capture }) => {
  await app.openAsMember(CAMILLE);
  await enterTopUpAmount(app, t, '50');
  await app.pressButton(t('common.continue'));
  const request = new Promise<Route>((resolve) =>
    page.route('**/top-ups', resolve)
  );
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.declined);
  const route = await request;
  await capture('card-busy');

  const topUp: Schema<'TopUp'> = await (await route.fetch()).json();
  const json = { ...topUp, failureReason: 'not_charged' };
  await page.route('**/top-ups/*', (poll) => poll.fulfill({ json }));
  await route.fulfill({ json });
  await expect(app.getText(t('topUp.result.not_charged.title'))).toBeVisible();
  await capture('not-charged');
});

for (const residenceCountry of ['FR', 'GB']) {
  test(`by bank transfer in ${residenceCountry}`, async ({
    app,
    page,
    t,
    capture,
  }) => {
    await app.openAsMember({ ...CAMILLE, residenceCountry });
    await app.getButton(t('home.topUp'), true).click();
    await page.getByRole('tab', { name: t('topUp.methods.bank') }).click();
    await expect(app.getText(t('topUp.bank.holder'))).toBeVisible();
    await capture(`bank-${residenceCountry.toLowerCase()}`);
  });
}
