import type { TFunction } from 'i18next';
import { createMemberWithTwoMonths, holdRequests } from '../support/history';
import { expect, type PhoneApp, test } from './fixtures';

async function openBudget(app: PhoneApp, t: TFunction) {
  await app.page.getByRole('tab', { name: t('activity.title') }).click();
  await app.getButton(t('budget.title'), true).click();
}

test('Budget with two months of spending', async ({
  app,
  devServer,
  page,
  t,
  capture,
}) => {
  test.slow();
  const member = await createMemberWithTwoMonths(devServer);
  const setLimit = (scope: string, amountMinor: number) =>
    devServer.sendAs(member, 'PUT', `/budget/limits/${scope}`, { amountMinor });
  await app.openAs(member);
  await openBudget(app, t);
  await expect(app.getButton(t('budget.setBudget'))).toBeVisible();
  await capture('without-budget');

  await app.pressButton(t('budget.setBudget'));
  await app.pressButton(t('common.decimalSeparator'));
  await app.enterCode('5');
  await app.pressButton(t('budget.save'));
  await expect(app.getText(t('errors.invalid_budget_amount'))).toBeVisible();
  await capture('limit-refused');
  await app.pressButton(t('common.back'));

  await setLimit('groceries', 30000);
  await setLimit('eating_out', 6000);
  await setLimit('transport', 9000);
  await setLimit('overall', 80000);
  await expect(app.getButton(t('budget.editBudget'))).toBeVisible();
  await capture('within-limit');
  await app.getButton(t('notifications.allow')).scrollIntoViewIfNeeded();
  await capture('categories');

  await app.pressButton(t('budget.addBudget'));
  await page.getByRole('radio').first().hover();
  await capture('category-sheet');
  await page.getByRole('radio').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('limit');
  await app.pressButton(t('budget.remove'));
  await page.getByRole('dialog').hover();
  await capture('remove');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));

  await app.pressButton(t('common.categories.groceries'));
  await expect(app.getButton(/^Marché/).first()).toBeVisible();
  await capture('category');
  await app.pressButton(t('common.back'));

  await setLimit('overall', 40000);
  await expect(
    page.getByRole('progressbar', { name: t('budget.progressLabel') })
  ).toHaveAttribute('aria-valuenow', '100');
  await app.getButton(t('budget.previousMonth')).scrollIntoViewIfNeeded();
  await capture('over-limit');

  await app.pressButton(t('budget.previousMonth'));
  await expect(app.getText(t('budget.firstMonth'))).toBeVisible();
  await capture('finished-month');

  await app.updateDevice({ isOnline: false });
  await capture('offline');
});

test('Budget while it loads, fails and is empty', async ({
  app,
  page,
  t,
  capture,
}) => {
  const budgetUrl = /\/budget$/;
  const failRequests = await holdRequests(page, budgetUrl);
  await app.openAsMember();
  await openBudget(app, t);
  await capture('loading');

  failRequests();
  await expect(app.getText(t('common.loadFailed'))).toBeVisible();
  await capture('error');

  await page.unroute(budgetUrl);
  await app.pressButton(t('common.retry'));
  await expect(app.getText(t('budget.firstMonth'))).toBeVisible();
  await capture('empty');
});
