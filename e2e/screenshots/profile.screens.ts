import { createApplicant } from '../support/onboarding';
import { ProfileSteps } from '../support/profile';
import { expect, test } from './fixtures';

test('personal details', async ({ app, devServer, t, capture }) => {
  const steps = new ProfileSteps(app, devServer, t);
  await app.openAsMember();
  await steps.openSettingsRow('personalDetails');
  await capture('details');

  await app.pressButton(t('profile.details.address'));
  await capture('address');
  await app.pressButton(t('common.save'));
  await app.enterCode();
  await expect(app.getText(t('profile.address.changed'))).toBeVisible();
  await app.updateDevice({ isOnline: false });
  await capture('details-offline');
});

test('contact changes', async ({ app, devServer, t, capture }) => {
  const steps = new ProfileSteps(app, devServer, t);
  const { phone } = createApplicant();
  const member = await app.openAsMember();
  await steps.openSettingsRow('personalDetails');

  await app.pressButton(member.email);
  await steps.fillField(t('onboarding.fields.email'), member.email);
  await app.pressButton(t('onboarding.otp.sendCode'));
  await app.enterCode();
  await expect(app.getText(t('errors.contact_unchanged'))).toBeVisible();
  await capture('email-refused');
  await app.getButton(t('common.back'), true).click();

  await app.pressButton(t('onboarding.fields.phone'));
  await steps.fillField(t('onboarding.fields.phone'), phone);
  await capture('phone');
  await app.pressButton(t('onboarding.otp.sendCode'));
  await app.enterCode();
  await steps.onboarding.enterOneTimeCode('sms', phone);
  await expect(app.getText(t('profile.phone.changed'))).toBeVisible();
  await capture('phone-changed');
});

test('password change', async ({ app, devServer, t, capture }) => {
  const steps = new ProfileSteps(app, devServer, t);
  const member = await app.openAsMember();
  await steps.openSettingsRow('password');

  await steps.submitPasswords('wrong password', 'a new passphrase');
  await expect(app.getText(t('errors.incorrect_password'))).toBeVisible();
  await capture('password-refused');

  await steps.submitPasswords(member.password, 'a new passphrase');
  await expect(app.getText(t('profile.password.changed'))).toBeVisible();
  await capture('password-changed');
});

test('devices', async ({ app, devServer, t, capture }) => {
  const steps = new ProfileSteps(app, devServer, t);
  await steps.signInElsewhere(await app.openAsMember(), 'iPhone 17 Pro');
  await steps.openSettingsRow('devices');
  await expect(app.getButton('iPhone 17 Pro')).toBeVisible();
  await capture('devices');

  await app.pressButton('iPhone 17 Pro');
  await capture('device-sign-out');
  await app.pressButton(t('profile.devices.signOut'));
  await app.enterCode();
  await expect(app.getText(t('profile.devices.noOthersDetail'))).toBeVisible();
  await capture('devices-alone');
});

test('devices before they load', async ({ app, devServer, t, capture }) => {
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => {
    failRequest = resolve;
  });
  await app.page.route('**/devices', (route) =>
    failure.then(() => route.abort())
  );
  await app.openAsMember();
  await new ProfileSteps(app, devServer, t).openSettingsRow('devices');
  await capture('devices-loading');

  failRequest();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('devices-error');
});
