import { expect, test } from './fixtures';

test.beforeEach(async ({ app, page, t }) => {
  await app.openAsMember({ firstName: 'Camille', lastName: 'Martin' });
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await expect(app.getButton('Camille Martin')).toBeVisible();
});

test('the Settings tab', async ({ app, t, capture }) => {
  await capture('overview');

  await app.pressButton(t('settings.rows.language'));
  await capture('language');
  await app.getButton(t('common.close'), true).click();

  await app.getText(/^Version/).scrollIntoViewIfNeeded();
  await capture('end');

  await app.pressButton(t('settings.signOut.action'));
  await capture('sign-out');
});

test('fees and limits', async ({ app, t, capture }) => {
  await app.pressButton(t('settings.rows.feesAndLimits'));
  await expect(app.getText(t('settings.limits.thisMonth'))).toBeVisible();
  await capture('limits');

  await app
    .getText(t('settings.limits.physicalCardDetail'))
    .scrollIntoViewIfNeeded();
  await capture('fees');
});

test('fees and limits while loading', async ({ app, page, t, capture }) => {
  await page.route('**/limits', () => {});
  await app.pressButton(t('settings.rows.feesAndLimits'));
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('limits-loading');
});

test('fees and limits offline', async ({ app, t, capture }) => {
  await app.updateDevice({ isOnline: false });
  await app.pressButton(t('settings.rows.feesAndLimits'));
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('limits-offline');
});

test('how money is protected', async ({ app, t, capture }) => {
  await app.pressButton(t('settings.rows.protection'));
  await expect(app.getButton(t('settings.protection.terms'))).toBeVisible();
  await capture('protection');
});

test('help', async ({ app, t, capture }) => {
  await app.getButton(t('settings.rows.help'), true).click();
  await app.pressButton(t('settings.help.topics.unknownPayment.question'));
  await expect(app.getButton(t('settings.help.emailAction'))).toBeVisible();
  await capture('help');
});
