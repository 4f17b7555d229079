import type { Schema } from '../src/api/types';
import { expect, test } from './fixtures';
import { createApplicant, Onboarding } from './support/onboarding';
import {
  approveInvitee,
  createInvitee,
  formatDateAfterMonths,
  openSettingsRow,
} from './support/plans';

test('acceptance 7: an approved invitee makes the inviter Premium for 2 months', async ({
  app,
  createPhone,
  devServer,
  t,
}) => {
  test.slow();
  const inviter = await app.openAsMember();
  await openSettingsRow(app, t, 'plan');
  await devServer.put('/dev/identity-review', { mode: 'approve' });
  const inviteePhone = await createPhone();
  const onboarding = new Onboarding(inviteePhone, devServer, t);
  const applicant = createApplicant();

  await inviteePhone.open();
  await inviteePhone.pressButton('Open account');
  await onboarding.chooseCountry('France');
  await onboarding.pressContinue();
  await onboarding.fillLogin(applicant);
  await inviteePhone.pressButton('Add a referral code');
  await onboarding
    .getField(t('onboarding.fields.referralCode'))
    .fill(inviter.referralCode.toLowerCase());
  await onboarding.pressContinue();
  await onboarding.enterBothCodes(applicant);
  await inviteePhone.pressButton(t('onboarding.identity.intro.start'));
  await onboarding.fillName();
  // Other tests approve the default name, and a duplicate identity earns nothing.
  await onboarding
    .getField(t('onboarding.fields.firstName'))
    .fill('Philippine');
  await onboarding.pressContinue();
  await onboarding.fillAddress();
  await onboarding.pressContinue();
  await onboarding.pressContinue();
  await onboarding.submitPhotos();

  await expect(
    app.getText(`Premium until ${await formatDateAfterMonths(devServer, 2)}`)
  ).toBeVisible();
});

test('the list shows a reward as soon as the invitee is approved', async ({
  app,
  devServer,
  t,
}) => {
  const inviter = await app.openAsMember();
  const invitee = await createInvitee(devServer, inviter, {});
  await openSettingsRow(app, t, 'invite');
  await expect(app.getText('Verifying')).toBeVisible();

  await approveInvitee(devServer, invitee);

  await expect(app.getText('2 months earned')).toBeVisible();
});

test('a prospect adds a skipped code while the identity check is pending', async ({
  app,
  devServer,
  t,
}) => {
  const inviter = await devServer.createMember();
  const onboarding = new Onboarding(app, devServer, t);
  await onboarding.openAsProspect();
  await onboarding.submitDetails();
  await onboarding.submitPhotos();

  await app.pressButton('Add a referral code');
  await onboarding.getField('Referral code').fill(inviter.referralCode);
  await app.pressButton('Add code');

  await expect(app.getText('Code added')).toBeVisible();
  const { referrals } = await devServer.sendAs<Schema<'ReferralOverview'>>(
    inviter,
    'GET',
    '/referrals'
  );
  expect(referrals).toMatchObject([
    { inviteeName: 'Inès M.', status: 'signed_up' },
  ]);
});
