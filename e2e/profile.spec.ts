import { expect, test } from './fixtures';
import { createApplicant } from './support/onboarding';
import { ProfileSteps } from './support/profile';

test('changes the e-mail address and tells the previous one', async ({
  app,
  devServer,
  t,
}) => {
  const steps = new ProfileSteps(app, devServer, t);
  const member = await app.openAsMember();
  const { email } = createApplicant();

  await steps.openSettingsRow('personalDetails');
  await app.pressButton(member.email);
  await steps.fillField('E-mail', email);
  await app.pressButton('Send code');
  await app.enterCode();
  await steps.onboarding.enterOneTimeCode('email', email);
  await app.pressButton('Done');

  await expect(app.getButton(email)).toBeVisible();
  await app.advanceClock(1000);
  await expect
    .poll(() => steps.listMessages(member.email))
    .toContainEqual(
      expect.objectContaining({
        subject: 'Your Florin e-mail address has changed',
      })
    );
});

test('a signed-out device stops at once', async ({
  app,
  createPhone,
  devServer,
  t,
}) => {
  const otherPhone = await createPhone();
  const member = await otherPhone.openAsMember({ deviceName: 'iPhone 17' });
  const steps = new ProfileSteps(app, devServer, t);
  await app.open({ biometryType: null });
  await app.pressButton('Sign in');
  await steps.onboarding.submitCredentials(member);
  await steps.onboarding.enterBothCodes(member);
  await steps.onboarding.chooseCode();

  await steps.openSettingsRow('devices');
  await app.pressButton('iPhone 17');
  await app.pressButton('Sign out this device');
  await app.enterCode();

  await expect(app.getText('No other device is signed in')).toBeVisible();
  await expect(otherPhone.getText('has been signed out')).toBeVisible();
});

test('changes the password and keeps this phone signed in', async ({
  app,
  devServer,
  t,
}) => {
  const steps = new ProfileSteps(app, devServer, t);
  const member = await app.openAsMember();

  await steps.openSettingsRow('password');
  await steps.submitPasswords(member.password, 'a new passphrase');
  await app.pressButton('Done');

  await steps.signInElsewhere(
    { ...member, password: 'a new passphrase' },
    'Galaxy S26'
  );
  await app.pressButton('Devices');
  await expect(app.getButton('Galaxy S26')).toBeVisible();
});
