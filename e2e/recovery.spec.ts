import { expect, test } from './fixtures';
import { ProfileSteps } from './support/profile';

test('a password reset signs in and pauses contact changes', async ({
  app,
  devServer,
  t,
}) => {
  const steps = new ProfileSteps(app, devServer, t);
  const member = await devServer.createMember();

  await steps.openRecovery('forgotPassword');
  await steps.verifyPasswordReset(member);
  await steps.submitNewPassword('a new passphrase');
  await steps.onboarding.chooseCode();
  await steps.openSettingsRow('personalDetails');

  await expect(app.getText('You reset your password recently')).toBeVisible();
  await expect(app.getButton(member.email)).toBeHidden();
});

test('a lost phone is signed out from another phone', async ({
  app,
  createPhone,
  devServer,
  t,
}) => {
  const lostPhone = await createPhone();
  const member = await lostPhone.openAsMember();
  const steps = new ProfileSteps(app, devServer, t);

  await steps.openRecovery('lostPhone');
  await steps.submitLostPhone(member.email, member.password);
  await steps.onboarding.enterOneTimeCode('email', member.email);

  await expect(app.getText('Your account is secured')).toBeVisible();
  await expect(lostPhone.getText('has been signed out')).toBeVisible();
});
