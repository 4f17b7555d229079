import { holdRequests } from '../support/history';
import { expect, test } from './fixtures';

test('Notification settings', async ({ app, page, t, capture }) => {
  const preferencesUrl = /\/notification-preferences$/;
  const failRequests = await holdRequests(page, preferencesUrl);
  await app.openAsMember({}, { isNotificationPromptAccepted: false });
  await page.getByRole('tab', { name: t('settings.title') }).click();
  await app.pressButton(t('notifications.title'));
  await capture('loading');

  failRequests();
  await expect(app.getText(t('common.loadFailed'))).toBeVisible();
  await capture('error');

  await page.unroute(preferencesUrl);
  await app.pressButton(t('common.retry'));
  await expect(app.getButton(t('notifications.allow'))).toBeVisible();
  await capture('not-asked');

  await app.pressButton(t('notifications.allow'));
  await expect(app.getText(t('notifications.deniedTitle'))).toBeVisible();
  await capture('denied');

  await app.updateDevice({ appStatus: 'inactive' });
  await app.updateDevice({
    appStatus: 'active',
    notificationPermission: 'granted',
  });
  await expect(app.getText(t('notifications.deniedTitle'))).toBeHidden();
  await capture('granted');

  await page.route(preferencesUrl, (route) => route.abort());
  await page.getByRole('switch').first().click();
  await expect(app.getText(t('notifications.saveFailed'))).toBeVisible();
  await capture('save-failed');

  await app.updateDevice({ isOnline: false });
  await capture('offline');
});
