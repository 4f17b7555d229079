import { Onboarding } from '../support/onboarding';
import {
  approveInvitee,
  createInvitee,
  openSettingsRow,
} from '../support/plans';
import { expect, test } from './fixtures';

test('no referrals', async ({ app, t, capture }) => {
  await app.openAsMember();
  await openSettingsRow(app, t, 'invite');
  await expect(app.getText(t('invite.steps.title'))).toBeVisible();
  await capture('empty');
});

test('referrals in each status', async ({ app, devServer, t, capture }) => {
  const deviceId = crypto.randomUUID();
  const inviter = await devServer.createMember({ deviceId });
  await approveInvitee(
    devServer,
    await createInvitee(devServer, inviter, {
      firstName: 'Marie-Charlotte',
      lastName: 'Aubert',
      deviceId,
    })
  );
  await createInvitee(devServer, inviter, {
    firstName: 'Théo',
    lastName: 'Nguyen',
  });
  await approveInvitee(
    devServer,
    await createInvitee(devServer, inviter, {
      firstName: 'Léa',
      lastName: 'Bernard',
    })
  );
  await app.openAs(inviter);
  await openSettingsRow(app, t, 'invite');

  await app.getText(t('invite.statuses.void')).scrollIntoViewIfNeeded();
  await capture('friends');
});

test('loading', async ({ app, page, t, capture }) => {
  await app.openAsMember();
  await page.route('**/referrals', () => {});
  await openSettingsRow(app, t, 'invite');
  await capture('loading');
});

test('offline', async ({ app, t, capture }) => {
  await app.openAsMember();
  await app.updateDevice({ isOnline: false });
  await openSettingsRow(app, t, 'invite');
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('offline');
});

test('adding a code', async ({ app, devServer, t, capture }) => {
  const inviter = await devServer.createMember();
  const onboarding = new Onboarding(app, devServer, t);
  await onboarding.openAsProspect();
  await onboarding.submitDetails();
  await onboarding.submitPhotos();
  await app.pressButton(t('onboarding.details.addReferralCode'));
  const field = onboarding.getField(t('invite.addCode.label'));

  await field.fill('UNKNOWN1');
  await app.pressButton(t('invite.addCode.submit'));
  await expect(app.getText(t('errors.referral_code_invalid'))).toBeVisible();
  await capture('code-unknown');

  await field.fill(inviter.referralCode);
  await app.pressButton(t('invite.addCode.submit'));
  await expect(app.getText(t('invite.addCode.addedTitle'))).toBeVisible();
  await capture('code-added');
});
