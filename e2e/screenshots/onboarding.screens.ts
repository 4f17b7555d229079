import { createApplicant, Onboarding } from '../support/onboarding';
import { test as base, expect } from './fixtures';

const test = base.extend<{ onboarding: Onboarding }>({
  async onboarding({ app, devServer, t }, provide) {
    await provide(new Onboarding(app, devServer, t));
  },
});

test('welcome', async ({ app, capture, t }) => {
  await app.open();
  for (const slide of ['account', 'transfers', 'budget'] as const) {
    const title = app.getText(t(`onboarding.welcome.slides.${slide}.title`));
    await title.scrollIntoViewIfNeeded();
    await expect(title).toBeInViewport({ ratio: 1 });
    await capture(`welcome-${slide}`);
  }
});

test('sign-up', async ({ app, capture, onboarding, page, t }) => {
  const applicant = createApplicant();
  await app.open();
  await app.pressButton(t('onboarding.welcome.openAccount'));
  await onboarding.chooseCountry('Canada');
  await capture('country-blocked');
  await onboarding.chooseCountry('France');
  await capture('country');

  await onboarding.pressContinue();
  await capture('login');
  await onboarding.pressContinue();
  await capture('login-errors');
  await onboarding.fillLogin(applicant);
  await app.pressButton(t('onboarding.details.addReferralCode'));
  await onboarding.getField(t('onboarding.fields.referralCode')).fill('NOBODY');
  await onboarding.pressContinue();
  await app.getText(t('errors.referral_code_invalid')).scrollIntoViewIfNeeded();
  await capture('login-referral-error');
  await onboarding.getField(t('onboarding.fields.referralCode')).clear();

  await onboarding.pressContinue();
  await onboarding.getField(t('onboarding.otp.label.sms')).fill('482');
  await capture('otp-sms');
  await app.pressButton(t('onboarding.otp.edit.sms'));
  await capture('otp-edit');
  await page.getByRole('dialog').getByLabel(t('common.close')).click();
  await onboarding.enterOneTimeCode('sms', applicant.phone);
  await onboarding.getField(t('onboarding.otp.label.email')).fill('000000');
  await expect(app.getText(t('errors.otp_incorrect'))).toBeVisible();
  await capture('otp-email-wrong');
});

test('sign-in', async ({ app, capture, onboarding, t }) => {
  await app.open();
  await app.pressButton(t('onboarding.signIn.submit'));
  await capture('sign-in');
  await onboarding.submitCredentials(createApplicant());
  await expect(app.getText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('sign-in-refused');
});

test('identity check', async ({ app, capture, onboarding, t }) => {
  const prospect = await onboarding.openAsProspect();
  await expect(app.getText(t('onboarding.identity.intro.title'))).toBeVisible();
  await capture('identity-intro');
  await app.pressButton(t('onboarding.identity.intro.start'));
  await onboarding.fillName();
  await capture('identity-name');
  await onboarding.pressContinue();
  await onboarding.fillAddress();
  await capture('identity-address');
  await onboarding.pressContinue();
  await capture('identity-document');
  await onboarding.pressContinue();

  for (const subject of ['documentPhoto', 'selfie'] as const) {
    await capture(`identity-${subject}`);
    await app.pressButton(t('onboarding.identity.photo.capture'));
    await capture(`identity-${subject}-review`);
    await app.pressButton(t(`onboarding.identity.${subject}.submit`));
  }

  const notifyButton = app.getButton(t('onboarding.identity.pending.notifyMe'));
  await expect(notifyButton).toBeVisible();
  await capture('identity-pending');
  await notifyButton.click();
  await capture('identity-pending-notified');
  await onboarding.decide(prospect, 'approve');
  await expect(
    app.getButton(t('onboarding.identity.approved.setCode'))
  ).toBeVisible();
  await capture('identity-approved');
});

test('leaving the identity check', async ({ app, capture, onboarding, t }) => {
  await onboarding.openAsProspect();
  await app.pressButton(t('onboarding.identity.intro.start'));
  await onboarding.fillName();
  await app.pressButton(t('common.back'));
  await expect(app.getText(t('onboarding.identity.leave.title'))).toBeVisible();
  await capture('identity-leave');
});

test('identity upload', async ({ capture, onboarding, page }) => {
  await onboarding.openAsProspect();
  await page.route('**/kyc', () => {});
  await onboarding.submitDetails();
  await onboarding.submitPhotos();
  await capture('identity-uploading');
});

test('identity check refused', async ({ app, capture, onboarding, t }) => {
  const prospect = await onboarding.openAsProspect({
    isCameraAllowed: false,
    notificationPermission: 'denied',
  });
  const pendingTitle = app.getText(t('onboarding.identity.pending.title'));
  const rejectedTitle = app.getText(t('onboarding.identity.rejected.title'));
  await onboarding.submitDetails();
  await capture('identity-camera-denied');
  await onboarding.submitPhotos('pick');
  await expect(pendingTitle).toBeVisible();
  await capture('identity-pending-notifications-off');
  await onboarding.decide(prospect, 'reject');
  await expect(rejectedTitle).toBeVisible();
  await capture('identity-rejected');

  for (let retryCount = 0; retryCount < 2; retryCount += 1) {
    await app.pressButton(t('onboarding.identity.rejected.retry'));
    await onboarding.pressContinue();
    await onboarding.pressContinue();
    await onboarding.pressContinue();
    await onboarding.submitPhotos('pick');
    await expect(pendingTitle).toBeVisible();
    await onboarding.decide(prospect, 'reject');
    await expect(rejectedTitle).toBeVisible();
  }
  await capture('identity-no-tries-left');
  await app.pressButton(t('onboarding.menu.title'));
  await capture('identity-menu');
});
