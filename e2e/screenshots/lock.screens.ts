import type { Route } from '@playwright/test';
import { buildSignedInDevice } from '../../dev/seedDevice';
import { Onboarding } from '../support/onboarding';
import { expect, test } from './fixtures';

const WRONG_CODE = '111222';

test('lock screen', async ({ app, capture, devServer, t }) => {
  const member = await devServer.createMember();
  await app.install(buildSignedInDevice(member, { biometricsOn: true }));
  await expect(app.getButton(t('lock.unlockWith.face'))).toBeVisible();
  await capture('enter-code');
  await app.enterCode(WRONG_CODE);
  await app.enterCode(`${WRONG_CODE}13`);
  await expect(app.getText(t('lock.wrongCode', { count: 3 }))).toBeVisible();
  await capture('wrong-code');

  await app.install(buildSignedInDevice(member, { failedAttempts: 9 }));
  await expect(app.getText(t('lock.enterCode'))).toBeVisible();
  await capture('last-try');

  await app.install(buildSignedInDevice(member, { failedAttempts: 4 }));
  await app.enterCode(WRONG_CODE);
  await expect(app.getText(t('lock.lockout.title'))).toBeVisible();
  await capture('lockout');
});

test('forgotten code', async ({ app, capture, devServer, page, t }) => {
  const onboarding = new Onboarding(app, devServer, t);
  const member = await devServer.createMember();
  await app.openLocked(member);
  await app.pressButton(t('lock.forgot.link'));
  await capture('forgot-code');
  await app.pressButton(t('lock.forgot.confirm'));
  await capture('forgot-code-sign-in');
  await onboarding.submitCredentials(member);
  await onboarding.enterBothCodes(member);

  await expect(app.getText(t('lock.newCode.title'))).toBeVisible();
  await capture('new-code');
  await app.enterCode('123456');
  await capture('new-code-guessable');
  await app.enterCode();
  await capture('new-code-repeat');
  await app.enterCode();
  await capture('biometric-offer');

  const request = new Promise<Route>((resolve) =>
    page.route('**/confirmation-keys', resolve)
  );
  await app.pressButton(t('lock.biometricOffer.decline'));
  const route = await request;
  await capture('new-code-saving');

  await route.abort();
  await expect(app.getText(t('lock.newCode.failed'))).toBeVisible();
  await capture('new-code-failed');
});

test('security settings', async ({ app, capture, page, t }) => {
  await app.openAsMember();
  await page.getByRole('tab', { name: t('navigation.tabs.Settings') }).click();
  await app.pressButton(new RegExp(`^${t('lock.settings.title')}`));
  await expect(page.getByRole('switch')).toBeVisible();
  await capture('settings');

  await page.getByRole('switch').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('confirmation');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('lock.settings.changeCode'));
  await capture('change-code');
  await app.pressButton(t('common.back'));

  await app.updateDevice({ isOnline: false });
  await capture('settings-offline');
});
