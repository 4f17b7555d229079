import { createMemberWithTwoMonths, holdRequests } from '../support/history';
import { expect, test } from './fixtures';

test('Activity with history', async ({ app, devServer, page, t, capture }) => {
  test.slow();
  await app.openAs(await createMemberWithTwoMonths(devServer));
  await page.getByRole('tab', { name: t('activity.title') }).click();
  await expect(
    page.getByRole('heading', { name: t('common.yesterday') })
  ).toBeVisible();
  await capture('list');

  const searchField = page.getByRole('textbox', { name: t('activity.search') });
  await searchField.fill('marche');
  await expect(app.getButton(/^Metro/)).toHaveCount(0);
  await expect(app.getButton(/^Marché/).first()).toBeVisible();
  await capture('search');

  await searchField.fill('zebra');
  await expect(app.getText(t('activity.noMatch.title'))).toBeVisible();
  await capture('no-match');

  await app.pressButton(t('activity.noMatch.action'));
  await app.getButton(t('activity.filters.category'), true).click();
  const eatingOut = page.getByRole('radio', {
    name: t('common.categories.eating_out'),
  });
  await eatingOut.hover();
  await capture('category-sheet');
  await eatingOut.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton(/^Chez Paulette/).first()).toBeVisible();
  await capture('filtered');

  await app.updateDevice({ isOnline: false });
  await capture('offline');
  await app.updateDevice({ isOnline: true });

  await app
    .getButton(/^Chez Paulette/)
    .first()
    .click();
  await expect(app.getText(/ · 2 /)).toBeVisible();
  await capture('merchant-summary');
});

test('Activity without history', async ({ app, page, t, capture }) => {
  await app.openAsMember();
  await page.getByRole('tab', { name: t('activity.title') }).click();
  await expect(app.getText(t('activity.empty.title'))).toBeVisible();
  await capture('empty');
});

test('Activity while it loads and fails', async ({ app, page, t, capture }) => {
  const failRequests = await holdRequests(page, /\/transactions\?/);
  await app.openAsMember({ balanceMinor: 50000 });
  await page.getByRole('tab', { name: t('activity.title') }).click();
  await page.getByRole('radio', { name: t('activity.filters.in') }).click();
  await capture('loading');

  failRequests();
  await expect(app.getText(t('common.loadFailed'))).toBeVisible();
  await capture('error');

  await page.getByRole('radio', { name: t('activity.filters.all') }).click();
  await expect(app.getText(t('activity.olderFailed'))).toBeVisible();
  await capture('next-page-error');
});
