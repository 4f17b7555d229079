import type { Page } from '@playwright/test';
import {
  buildAccount,
  buildHome,
  buildTransaction,
} from '../../dev/testServer/routes/account';
import type { Schema } from '../../src/api/types';
import { type DevServer, expect, test } from './fixtures';

const CAMILLE = { firstName: 'Camille', lastName: 'Martin' };

const TRANSACTIONS: Partial<Schema<'Transaction'>>[] = [
  {},
  {
    kind: 'p2p_in',
    counterparty: 'Léa Bernard',
    amountMinor: 4500,
    note: 'Concert tickets',
  },
  {
    counterparty: 'Metro',
    category: 'transport',
    amountMinor: -250,
    status: 'pending',
  },
  {
    counterparty: 'Atelier Nord',
    category: 'shopping',
    amountMinor: -5900,
    status: 'failed',
    failureReason: 'card_frozen',
  },
  {
    kind: 'atm',
    counterparty: 'Gare de Lyon',
    category: 'cash',
    amountMinor: -4000,
    feeMinor: 100,
  },
];

/** Answers `GET /home` with a busy month, so that the pictures do not depend on the seed. */
async function stubHome(
  page: Page,
  devServer: DevServer,
  overrides: Partial<Schema<'Home'>> = {}
) {
  const { now } = await devServer.get<{ now: string }>('/dev/clock');
  const json = buildHome({
    serverTime: now,
    spending: {
      month: now.slice(0, 7),
      totalMinor: 64240,
      categories: [
        { category: 'groceries', amountMinor: 26840 },
        { category: 'eating_out', amountMinor: 17410 },
        { category: 'transport', amountMinor: 12100 },
        { category: 'shopping', amountMinor: 7890 },
      ],
    },
    recentTransactions: TRANSACTIONS.map((transaction, index) =>
      buildTransaction({ id: String(index), createdAt: now, ...transaction })
    ),
    ...overrides,
  });
  await page.route('**/home', (route) => route.fulfill({ json }));
}

test('Home, online and offline', async ({
  app,
  page,
  devServer,
  t,
  capture,
}) => {
  await stubHome(page, devServer);
  await app.openAsMember(CAMILLE);
  await expect(app.getButton(/^Marché Bastille/)).toBeVisible();
  await capture('overview');

  await app.getButton(/^Gare de Lyon/).scrollIntoViewIfNeeded();
  await capture('recent');

  await app.updateDevice({ isOnline: false });
  await app.getText(t('common.offline')).scrollIntoViewIfNeeded();
  await capture('offline');
});

test('Home on first use', async ({ app, t, capture }) => {
  await app.openAsMember({ ...CAMILLE, residenceCountry: 'GB' });
  await expect(app.getText(t('home.firstUse.title'))).toBeVisible();
  await capture('first-use');
});

test('Home while loading', async ({ app, page, t, capture }) => {
  await page.route('**/home', () => {});
  await app.openAsMember(CAMILLE);
  await expect(
    page.getByRole('progressbar', { name: t('common.loading') })
  ).toBeVisible();
  await capture('loading');
});

test('Home after a failure', async ({ app, page, t, capture }) => {
  await page.route('**/home', (route) => route.abort());
  await app.openAsMember(CAMILLE);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('error');
});

test('Home after a failed refresh', async ({
  app,
  page,
  devServer,
  t,
  capture,
}) => {
  await stubHome(page, devServer, {
    account: buildAccount({ balanceMinor: 123456789 }),
  });
  await app.openAsMember(CAMILLE);
  await expect(app.getButton(/^Marché Bastille/)).toBeVisible();
  await page.route('**/home', (route) => route.abort());
  await app.restart();
  await app.unlock();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('refresh-failed');
});

const NOTICES = {
  frozen: buildAccount({ status: 'frozen' }),
  closing: buildAccount({ status: 'closing' }),
  closed: buildAccount({ status: 'closed', balanceMinor: 0 }),
  owed: buildAccount({ balanceMinor: 0, owedMinor: 1250 }),
};

for (const [name, account] of Object.entries(NOTICES)) {
  test(`Home with the ${name} notice`, async ({
    app,
    page,
    devServer,
    capture,
  }) => {
    await stubHome(page, devServer, { account });
    await app.openAsMember(CAMILLE);
    await expect(app.getButton(/^Marché Bastille/)).toBeVisible();
    await capture(name);
  });
}
