import { buildTransaction } from '../dev/testServer/routes/account';
import { expect, test } from './fixtures';
import { payByCard } from './support/history';

test('a member finds a payment by name without its accent, and sees the total at that merchant', async ({
  app,
  devServer,
  page,
}) => {
  const member = await devServer.createMember({ balanceMinor: 20000 });
  await payByCard(devServer, member, 'Marché Bastille', 2380);
  await payByCard(devServer, member, 'Marché Bastille', 1000);
  await payByCard(devServer, member, 'Metro', 250);
  await app.openAs(member);
  await page.getByRole('tab', { name: 'Activity' }).click();

  await page.getByRole('textbox', { name: /^Search/ }).fill('MARCHE');

  await expect(app.getButton(/^Metro/)).toBeHidden();
  await expect(app.getButton(/^Marché Bastille/)).toHaveCount(2);
  await app.pressButton(/^Marché Bastille, −€23.80/);
  await expect(app.getText('€33.80 · 2 times')).toBeVisible();
});

test('Activity keeps a bounded number of rows mounted at 10,000 transactions', async ({
  app,
  page,
}) => {
  const items = Array.from({ length: 10_000 }, (_, index) =>
    buildTransaction({
      id: String(index),
      counterparty: `Shop ${index}`,
      createdAt: new Date(Date.UTC(2026, 11, 31, -3 * index)).toISOString(),
    })
  );
  await page.route('**/transactions?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items } })
  );
  await app.openAsMember();
  await page.getByRole('tab', { name: 'Activity' }).click();
  const rows = page.locator('[aria-label^="Shop "]');
  await rows.first().hover();

  let maximumRowCount = 0;
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        maximumRowCount = Math.max(maximumRowCount, await rows.count());
        const lastLabel = await rows.last().getAttribute('aria-label');
        return Number(lastLabel?.match(/\d+/)?.[0]);
      },
      { intervals: [50], timeout: 60_000 }
    )
    .toBeGreaterThan(400);

  expect(maximumRowCount).toBeLessThan(150);
});
