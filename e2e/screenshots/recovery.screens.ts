import { ProfileSteps } from '../support/profile';
import { expect, test } from './fixtures';

test('forgotten password', async ({ app, devServer, t, capture }) => {
  const steps = new ProfileSteps(app, devServer, t);
  const member = await devServer.createMember();
  await steps.openRecovery('forgotPassword');
  await expect(app.getText(t('recovery.support'))).toBeVisible();
  await capture('password');

  await steps.verifyPasswordReset(member);
  await capture('new-password');

  await steps.submitNewPassword('a new passphrase');
  await steps.onboarding.chooseCode();
  await steps.openSettingsRow('personalDetails');
  await capture('details-restricted');
});

test('lost phone', async ({ app, devServer, t, capture }) => {
  const steps = new ProfileSteps(app, devServer, t);
  const member = await devServer.createMember();
  await steps.openRecovery('lostPhone');
  await expect(app.getText(t('recovery.support'))).toBeVisible();
  await capture('lost-phone');

  await steps.submitLostPhone(member.email, 'wrong password');
  await expect(app.getText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('lost-phone-refused');

  await steps.submitLostPhone(member.email, member.password);
  await steps.onboarding.enterOneTimeCode('email', member.email);
  await expect(app.getText(t('recovery.lostPhone.secured'))).toBeVisible();
  await capture('lost-phone-secured');
});
