import { mergeTests, type Route } from '@playwright/test';

import { buildSignedInDevice } from '../../dev/seedDevice';
import {
  ANNA_WEBER_IBAN,
  createBeneficiary,
  createRecipient,
  sendTransfer,
  setTransferSettings,
  test as transferTest,
  US_RECIPIENT,
} from '../support/transfers';
import { type DevServer, expect, test as screenshotTest } from './fixtures';

const test = mergeTests(screenshotTest, transferTest);

/** Creates a sender who has paid one payee of each type, and used one free transfer. */
async function createSender(devServer: DevServer) {
  const sender = await devServer.createMember({ balanceMinor: 205950 });
  const recipient = await createRecipient(devServer);
  const bank = await createBeneficiary(devServer, sender, {
    name: 'Anna Weber',
    iban: ANNA_WEBER_IBAN,
  });
  const world = await createBeneficiary(devServer, sender, US_RECIPIENT);
  for (const request of [
    { type: 'phone', phoneNumber: '+33698765432', offerId: 'credit-1000' },
    {
      type: 'world',
      beneficiaryId: world.id,
      amountMinor: 10000,
      receiveCurrency: 'USD',
    },
    {
      type: 'bank',
      beneficiaryId: bank.id,
      amountMinor: 62000,
      note: 'January rent',
    },
    { type: 'member', recipientUserId: recipient.userId, amountMinor: 4500 },
  ] as const) {
    await sendTransfer(devServer, sender, request);
  }
  return { sender, recipient };
}

test('hub and member transfer', async ({
  app,
  capture,
  devServer,
  send,
  t,
}) => {
  const { sender, recipient } = await createSender(devServer);
  await app.openAs(sender);
  await send.openHub();
  await expect(app.getText('Léa B.')).toBeVisible();
  await capture('hub');
  await app.updateDevice({ isOnline: false });
  await capture('hub-offline');
  await app.updateDevice({ isOnline: true });

  await send.chooseType('member');
  await capture('member-search');
  await send.findMember('nobody@example.com');
  await expect(app.getText(t('errors.member_not_found'))).toBeVisible();
  await capture('member-not-found');
  await send.findMember(recipient.email);
  await send.typeAmount('4500');
  await send.pressContinue();
  await expect(app.getText(t('errors.insufficient_funds'))).toBeVisible();
  await capture('member-insufficient-funds');
  await app.pressButton(t('common.delete'));
  await app.pressButton(t('common.delete'));
  await send.fillField(t('transfers.amount.note'), 'Concert tickets');
  await capture('member-amount');

  await send.pressContinue();
  await expect(app.getText(t('transfers.review.duplicateTitle'))).toBeVisible();
  await capture('review-duplicate');
  await send.confirm();
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await capture('result-completed');
});

test('review with biometrics', async ({ app, capture, devServer, send, t }) => {
  const sender = await devServer.createMember({ balanceMinor: 128450 });
  await app.install(buildSignedInDevice(sender, { biometricsOn: true }));
  await app.unlock();
  await send.reviewMemberTransfer(await createRecipient(devServer), '45');
  await expect(app.getButton(t('transfers.review.useCode'))).toBeVisible();
  await capture('review-biometrics');
});

test('member fee', async ({ app, capture, devServer, send, t }) => {
  const { sender, recipient } = await createSender(devServer);
  const request = {
    type: 'member',
    recipientUserId: recipient.userId,
    amountMinor: 500,
  } as const;
  await sendTransfer(devServer, sender, request);
  await app.openAs(sender);
  await send.reviewMemberTransfer(recipient, '30');
  await expect(app.getText('2/3')).toBeVisible();
  await capture('review-free');

  await sendTransfer(devServer, sender, request);
  await send.confirm();
  await expect(app.getText('3/3')).toBeVisible();
  await capture('review-fee-changed');
  await app.pressButton(t('common.back'));
  await capture('member-amount-fee');
});

test('lost request', async ({ app, capture, devServer, page, send, t }) => {
  const recipient = await createRecipient(devServer);
  await app.openAsMember({ balanceMinor: 128450 });
  await page.route('**/transfers', (route) => route.abort());
  await send.reviewMemberTransfer(recipient, '45');
  await send.confirm();
  await expect(app.getText(t('transfers.result.unknown.title'))).toBeVisible();
  await capture('result-checking');

  await app.pressButton(t('common.close'));
  await send.openHub();
  await expect(app.getButton(t('transfers.unresolved.action'))).toBeVisible();
  await capture('hub-unresolved');
  await app.pressButton(t('transfers.unresolved.action'));
  await app.advanceClock(121_000);
  await expect(app.getText(t('transfers.result.not_sent.title'))).toBeVisible();
  await capture('result-not-sent');
});

test('bank transfer', async ({ app, capture, devServer, send, t }) => {
  await setTransferSettings(devServer, { payoutMode: 'hold' });
  await app.openAsMember({ balanceMinor: 128450 });
  await send.openHub();
  await send.chooseType('bank');
  await expect(
    app.getText(t('transfers.beneficiaries.emptyTitle'))
  ).toBeVisible();
  await capture('bank-empty');

  await app.pressButton(t('transfers.beneficiaries.add'));
  await send.fillField(t('transfers.fields.name'), 'Ana Weber');
  await send.fillField(
    t('transfers.fields.iban'),
    'DE89 3704 0044 0532 0130 01'
  );
  await app.pressButton(t('transfers.beneficiaries.save'));
  await expect(app.getText(t('errors.iban_wrong_checksum'))).toBeVisible();
  await capture('bank-invalid-iban');
  await send.fillField(t('transfers.fields.iban'), ANNA_WEBER_IBAN);
  await app.pressButton(t('transfers.beneficiaries.save'));
  await send.typeAmount('620');
  await send.fillField(t('transfers.amount.reference'), 'January rent');
  await capture('bank-amount');

  await send.pressContinue();
  await expect(app.getButton(t('transfers.nameCheck.adoptName'))).toBeVisible();
  await capture('name-close-match');
  await app.pressButton(t('transfers.nameCheck.adoptName'));
  await expect(app.getButton(t('transfers.review.confirm'))).toBeVisible();
  await capture('review-bank');
  await send.confirm();
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await capture('result-pending');

  await setTransferSettings(devServer, { payoutMode: 'return' });
  await expect(
    app.getText(t('transfers.result.returned.title', { name: 'Anna Weber' }))
  ).toBeVisible();
  await capture('result-returned');
  await app.pressButton(t('transfers.result.viewDetails'));
  await app.getButton(t('transfers.receipt.share')).scrollIntoViewIfNeeded();
  await capture('detail-returned');
});

test('saved bank recipients', async ({
  app,
  capture,
  devServer,
  page,
  send,
  t,
}) => {
  const sender = await devServer.createMember({ balanceMinor: 128450 });
  for (const request of [
    { name: 'Agence Rivoli', iban: 'FR7630006000011234567890189' },
    { name: 'Jonas Keller', iban: ANNA_WEBER_IBAN },
    { name: 'Sanne de Vries', iban: 'NL91ABNA0417164300' },
  ]) {
    await createBeneficiary(devServer, sender, request);
  }
  await app.openAs(sender);
  const stalledRoutes: Route[] = [];
  await page.route('**/beneficiaries', (route) => stalledRoutes.push(route));
  await send.openHub();
  await send.chooseType('bank');
  await capture('bank-loading');
  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('bank-error');
  await page.unroute('**/beneficiaries');
  await app.pressButton(t('common.retry'));
  await expect(app.getText('Agence Rivoli')).toBeVisible();
  await capture('bank-list');

  await app.pressButton(
    t('transfers.beneficiaries.delete', { name: 'Agence Rivoli' })
  );
  await capture('bank-delete');
  await app.getButton(t('common.delete'), true).click();

  for (const [name, outcome] of [
    ['Jonas Keller', 'no_match'],
    ['Sanne de Vries', 'unavailable'],
  ] as const) {
    await app.pressButton(new RegExp(`^${name}`));
    await send.typeAmount('20');
    await send.pressContinue();
    await expect(
      app.getText(t(`transfers.nameCheck.${outcome}.title`))
    ).toBeVisible();
    await capture(`name-${outcome.replace('_', '-')}`);
    await app.pressButton(t('transfers.nameCheck.goBack'));
    await app.getButton(t('common.back'), true).click();
  }
});

test('UK bank recipient', async ({ app, capture, send, t }) => {
  await app.openAsMember({ balanceMinor: 128450, residenceCountry: 'GB' });
  await send.openHub();
  await capture('hub-first-use');
  await send.chooseType('bank');
  await app.pressButton(t('transfers.beneficiaries.add'));
  await send.fillField(t('transfers.fields.name'), 'James Smith');
  await send.fillField(t('transfers.fields.sortCode'), '20-00-00');
  await send.fillField(t('transfers.fields.accountNumber'), '55779911');
  await capture('bank-uk-recipient');
  await app.pressButton(t('transfers.beneficiaries.save'));
  await send.typeAmount('75');
  await send.fillField(
    t('transfers.amount.reference'),
    'Deposit for the summer house'
  );
  await capture('bank-reference-too-long');
});

test('phone top-up', async ({ app, capture, devServer, page, send, t }) => {
  await setTransferSettings(devServer, { payoutMode: 'fail' });
  await app.openAsMember({ balanceMinor: 128450 });
  await send.openHub();
  await send.chooseType('phone');
  await send.fillField(t('transfers.rows.phoneNumber'), '06 12');
  await app.pressButton(t('transfers.phone.seeOffers'));
  await capture('phone-invalid-number');
  await send.fillField(t('transfers.rows.phoneNumber'), '+91 98765 43210');
  await app.pressButton(t('transfers.phone.seeOffers'));
  await page.getByRole('radio').nth(1).click();
  await capture('phone-offers');

  await send.pressContinue();
  await expect(app.getButton(t('transfers.review.confirm'))).toBeVisible();
  await capture('review-phone');
  await send.confirm();
  await expect(
    app.getText(
      t('transfers.result.rejectedPhone.title', { name: '+91 98765 43210' })
    )
  ).toBeVisible();
  await capture('result-failed');
});

test('World transfer', async ({ app, capture, devServer, send, t }) => {
  const { sender } = await createSender(devServer);
  await setTransferSettings(devServer, { payoutMode: 'hold' });
  await app.openAs(sender);
  await send.openHub();
  await send.chooseType('world');
  await expect(app.getText('Maya Johnson')).toBeVisible();
  await capture('world-start');
  await app.pressButton(/^Maya Johnson/);
  await capture('world-quote-empty');
  await send.fillField(t('transfers.world.youSend'), '1,234');
  await capture('world-quote-invalid');
  await send.fillField(t('transfers.world.youSend'), '250');
  await expect(app.getText(/267.84/)).toBeVisible();
  await capture('world-quote');
  await app.advanceClock(61_000);
  await expect(app.getButton(t('transfers.world.refresh'))).toBeVisible();
  await capture('world-quote-expired');

  await app.pressButton(t('transfers.world.refresh'));
  await send.pressContinue();
  await expect(app.getButton(t('transfers.review.confirm'))).toBeVisible();
  await capture('review-world');
  await app.advanceClock(61_000);
  await expect(app.getButton(t('transfers.world.refresh'))).toBeVisible();
  await capture('review-world-expired');
  await app.pressButton(t('transfers.world.refresh'));
  await send.confirm();
  await app.pressButton(t('transfers.result.viewDetails'));
  await app.getButton(t('transfers.receipt.share')).scrollIntoViewIfNeeded();
  await capture('detail-pending');
});

test('World destination', async ({ app, capture, devServer, send, t }) => {
  await setTransferSettings(devServer, { isRateFeedDown: true });
  await app.openAsMember({ balanceMinor: 128450 });
  await send.openHub();
  await send.chooseType('world');
  await capture('world-first-use');
  await send.chooseCountry('Canada');
  await expect(app.getText(t('errors.rates_unavailable'))).toBeVisible();
  await capture('world-rates-unavailable');

  await setTransferSettings(devServer);
  await app.pressButton(t('common.retry'));
  await expect(app.getButton(t('transfers.fields.currency'))).toBeVisible();
  await capture('world-destination');
  await app.pressButton(t('transfers.beneficiaries.add'));
  await capture('world-recipient');
});
