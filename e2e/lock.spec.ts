import { expect, test } from './fixtures';
import { Onboarding } from './support/onboarding';

const MINUTE_MS = 60_000;
const NEW_CODE = '482913';

test('acceptance 8: the app locks after the auto-lock time, and five wrong codes lock it for 15 minutes', async ({
  app,
  page,
}) => {
  await app.openAsMember({ balanceMinor: 4200 });

  await app.updateDevice({ appStatus: 'background' });
  await app.advanceClock(MINUTE_MS);
  await app.updateDevice({ appStatus: 'active' });
  await expect(app.getText('Enter your code')).toBeVisible();
  await expect(app.getText(/€42/)).toBeHidden();

  for (const triesLeft of [4, 3, 2, 1]) {
    await app.enterCode('111222');
    await expect(app.getText(`Wrong code. ${triesLeft} tr`)).toBeVisible();
  }
  await app.enterCode('111222');
  await expect(page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);

  await app.advanceClock(15 * MINUTE_MS);
  await app.unlock();
  await expect(app.getText(/^€42\.00$/)).toBeVisible();
});

test('a forgotten code leads to sign-in and a new code', async ({
  app,
  devServer,
  t,
}) => {
  const onboarding = new Onboarding(app, devServer, t);
  const member = await devServer.createMember({ balanceMinor: 4200 });
  await app.openLocked(member, { biometryType: null });

  await app.pressButton('Forgot your code?');
  await app.pressButton('Sign in again');
  await onboarding.submitCredentials(member);
  await onboarding.enterBothCodes(member);
  await onboarding.chooseCode(NEW_CODE);

  await expect(app.getText(/^€42\.00$/)).toBeVisible();
});

test('the server accepts confirmations with a changed code and with a new biometric key', async ({
  app,
  devServer,
  page,
  t,
}) => {
  const biometricSwitch = page.getByRole('switch');
  await app.openAsMember();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await app.pressButton(/^App lock/);
  await app.pressButton(/^Change code/);
  await app.enterCode();
  await new Onboarding(app, devServer, t).chooseCode(NEW_CODE);

  await biometricSwitch.click();
  await app.enterCode(NEW_CODE);
  await expect(biometricSwitch).toBeChecked();

  const keyRemoval = page.waitForResponse(
    (response) => response.request().method() === 'DELETE'
  );
  await biometricSwitch.click();
  expect((await keyRemoval).status()).toBe(204);
});
