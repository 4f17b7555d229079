import { TEST_DEBIT_CARDS } from '../dev/testServer/routes/account';
import { test as base, expect } from './fixtures';
import { createApplicant, Onboarding } from './support/onboarding';
import { enterTopUpAmount, payWithDebitCard } from './support/topUp';
import { SendFlow } from './support/transfers';

const test = base.extend<{ onboarding: Onboarding }>({
  async onboarding({ app, devServer, t }, provide) {
    await devServer.put('/dev/identity-review', { mode: 'approve' });
    await provide(new Onboarding(app, devServer, t));
  },
});

test('acceptance 1: a resident of the United States cannot sign up', async ({
  app,
  onboarding,
}) => {
  await app.open();
  await app.pressButton('Open account');

  await onboarding.chooseCountry('United States');

  await expect(
    app.getText('Only EEA and UK residents can open an account')
  ).toBeVisible();
  await expect(app.getButton('Continue')).toBeDisabled();
});

test('acceptance 2: an approved French resident has €0 and an IBAN, and was asked nothing about credit or income', async ({
  app,
  onboarding,
  page,
}) => {
  await app.open({ biometryType: null });
  // Collects the label of every input and option that is ever displayed.
  const questions = await page.evaluateHandle(() => {
    const labels = new Set<string | null>();
    new MutationObserver(() =>
      document
        .querySelectorAll('input, [role=radiogroup], [role=switch]')
        .forEach((control) => labels.add(control.ariaLabel))
    ).observe(document.body, { childList: true, subtree: true });
    return labels;
  });

  await onboarding.signUp(createApplicant());
  await onboarding.submitDetails();
  await onboarding.submitPhotos();
  await app.pressButton('Set my code');
  await onboarding.chooseCode();

  await expect(app.getText(/^€0\.00$/)).toBeVisible();
  const labels = await questions.evaluate((set) => [...set]);
  expect(labels).toContain('Date of birth');
  expect(labels.join()).not.toMatch(/credit|income|salary|earn|employ/i);
  await app.getButton('Top up', true).click();
  await page.getByRole('tab', { name: 'Bank transfer' }).click();
  await expect(app.getText(/^FR\d\d( \w{4}){5} \w{3}$/)).toBeVisible();
});

test('a new user signs up, tops up and pays a member, and both balances change', async ({
  app,
  createPhone,
  onboarding,
  t,
}) => {
  const recipientApp = await createPhone();
  const recipient = await recipientApp.openAsMember({ balanceMinor: 2000 });
  await app.open();

  await onboarding.signUp(createApplicant());
  await onboarding.submitDetails();
  await onboarding.submitPhotos();
  await app.pressButton('Set my code');
  await onboarding.chooseCode();
  await app.pressButton('Turn on');

  await enterTopUpAmount(app, t, '100');
  await app.pressButton('Continue');
  await payWithDebitCard(app, t, TEST_DEBIT_CARDS.succeeding);
  await app.pressButton('Done');

  await new SendFlow(app, t).reviewMemberTransfer(recipient, '45');
  await app.pressButton('Confirm and send');
  await app.pressButton('Done');

  await expect(app.getText(/^€55\.00$/)).toBeVisible();
  await expect(recipientApp.getText(/^€65\.00$/)).toBeVisible();
});

test('the identity check resumes from the server after a restart', async ({
  app,
  onboarding,
}) => {
  await onboarding.openAsProspect();
  await onboarding.submitDetails();
  await onboarding.submitPhotos();
  await expect(app.getText('Checking your identity')).toBeVisible();

  await app.restart();

  await expect(app.getText('Checking your identity')).toBeVisible();
});

test('a rejected check starts again with the date of birth unchanged', async ({
  app,
  onboarding,
}) => {
  const prospect = await onboarding.openAsProspect({ isCameraAllowed: false });
  await onboarding.submitDetails();
  await onboarding.submitPhotos('pick');
  await expect(app.getText('Checking your identity')).toBeVisible();

  await onboarding.decide(prospect, 'reject');
  await app.pressButton('Try again');

  await expect(app.getButton('Date of birth, 17 May 1990')).toBeVisible();
});

test('a code is set after a new SMS code when the enrollment token is gone', async ({
  app,
  onboarding,
}) => {
  const prospect = await onboarding.openAsProspect({ biometryType: null });
  await onboarding.submitDetails();
  await onboarding.submitPhotos();
  await expect(app.getText('Checking your identity')).toBeVisible();
  await onboarding.decide(prospect, 'approve');
  await app.pressButton('Set my code');

  await onboarding.chooseCode();
  await onboarding.enterOneTimeCode('sms', prospect.phone);

  await expect(app.getText('Hello, Inès')).toBeVisible();
});
