import { expect } from './fixtures';
import {
  ANNA_WEBER_IBAN,
  createBeneficiary,
  createRecipient,
  sendTransfer,
  setTransferSettings,
  test,
  US_RECIPIENT,
} from './support/transfers';

test('acceptance 3: the fourth member transfer on Free shows a €0.50 fee and 3/3', async ({
  app,
  devServer,
  send,
}) => {
  const sender = await devServer.createMember({ balanceMinor: 10000 });
  const recipient = await createRecipient(devServer);
  for (const amountMinor of [100, 200, 300]) {
    await sendTransfer(devServer, sender, {
      type: 'member',
      recipientUserId: recipient.userId,
      amountMinor,
    });
  }
  await app.openAs(sender);

  await send.reviewMemberTransfer(recipient, '45');

  await expect(send.getRow('Fee', '€0.50')).toBeVisible();
  await expect(send.getRow('Free transfers', '3/3')).toBeVisible();
  await expect(send.getRow('Total', '€45.50')).toBeVisible();
});

test('acceptance 11: €100 to USD costs €2 and gives $105.84, and an old quote forces a refresh', async ({
  app,
  devServer,
  send,
}) => {
  const sender = await devServer.createMember({ balanceMinor: 20000 });
  await createBeneficiary(devServer, sender, US_RECIPIENT);
  await app.openAs(sender);
  await send.openHub();
  await send.chooseType('world');
  await app.pressButton(/^Maya Johnson/);

  await send.fillField('You send', '100');

  await expect(send.getRow('Fee', '€2.00')).toBeVisible();
  await expect(send.getRow('Rate', '1 EUR = 1.0800 USD')).toBeVisible();
  await expect(app.getText('$105.84')).toBeVisible();

  await app.advanceClock(61_000);

  await expect(app.getText('This rate has expired')).toBeVisible();
  await expect(app.getButton('Continue')).toBeHidden();
  await app.pressButton('Refresh quote');
  await expect(app.getButton('Continue')).toBeEnabled();
});

test('a member transfer changes both balances without a pull', async ({
  app,
  createPhone,
  devServer,
  send,
}) => {
  const recipient = await createRecipient(devServer);
  const recipientPhone = await createPhone();
  await recipientPhone.openAs(recipient);
  await app.openAsMember({ balanceMinor: 10000 });

  await send.reviewMemberTransfer(recipient, '45');
  await send.confirm();

  await expect(app.getText('Sent to Léa B.')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('€55.00')).toBeVisible();
  await expect(recipientPhone.getText('+€45.00')).toBeVisible();
});

test('a transfer to a UK member is converted and arrives at once', async ({
  app,
  devServer,
  send,
}) => {
  const recipient = await devServer.createMember({ residenceCountry: 'GB' });
  await app.openAsMember({ balanceMinor: 10000 });

  await send.reviewMemberTransfer(recipient, '100');
  await send.confirm();

  await expect(app.getText('They received £83.30.')).toBeVisible();
});

test('a bank transfer to a new recipient is pending, then completed', async ({
  app,
  devServer,
  send,
}) => {
  await setTransferSettings(devServer, { payoutMode: 'hold' });
  await app.openAsMember({ balanceMinor: 10000 });
  await send.openHub();
  await send.chooseType('bank');
  await app.pressButton('Add a recipient');
  await send.fillField('Account holder', 'Ana Weber');
  await send.fillField('IBAN', 'de89\u00a03704 0044\u200b0532 0130 00');
  await app.pressButton('Save and continue');
  await send.typeAmount('60');
  await send.pressContinue();
  await app.pressButton('Use this name');

  await send.confirm();
  await expect(app.getText('On its way to Anna Weber')).toBeVisible();
  await setTransferSettings(devServer, { isWebhookDoubled: true });

  await expect(app.getText('It has reached their bank.')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('€40.00')).toBeVisible();
});

test('a returned bank transfer shows its timeline and the refund', async ({
  app,
  devServer,
  page,
}) => {
  await setTransferSettings(devServer, { payoutMode: 'return' });
  const sender = await devServer.createMember({ balanceMinor: 10000 });
  const beneficiary = await createBeneficiary(devServer, sender, {
    name: 'Anna Weber',
    iban: ANNA_WEBER_IBAN,
  });
  await app.openAs(sender);
  await sendTransfer(devServer, sender, {
    type: 'bank',
    beneficiaryId: beneficiary.id,
    amountMinor: 6000,
  });

  await app.pressButton(/Anna Weber/);

  await expect(page.getByRole('listitem')).toContainText([
    'Left your account',
    'Reached their bank',
    'Returned by their bank',
    '€60.00 back in your account',
  ]);
});

test('a phone top-up that the operator refuses is refunded', async ({
  app,
  devServer,
  page,
  send,
}) => {
  await setTransferSettings(devServer, { payoutMode: 'fail' });
  await app.openAsMember({ balanceMinor: 10000 });
  await send.openHub();
  await send.chooseType('phone');
  await send.fillField('Mobile number', '06 12 34 56 78');
  await app.pressButton('See offers');
  await page.getByRole('radio', { name: /^€10\.00/ }).click();
  await send.pressContinue();
  await expect(send.getRow('Mobile number', '+33 6 12 34 56 78')).toBeVisible();

  await send.confirm();

  await expect(app.getText('€10.00 is back in your account')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('€100.00').first()).toBeVisible();
});

test('a World transfer reaches a new recipient in yen', async ({
  app,
  send,
}) => {
  await app.openAsMember({ balanceMinor: 20000 });
  await send.openHub();
  await send.chooseType('world');
  await send.chooseCountry('Japan');
  await app.pressButton('Add a recipient');
  await send.fillField('Account holder', 'Haruto Sato');
  await send.fillField('BIC or SWIFT code', 'botkjpjt');
  await send.fillField('Account number', '1234567');
  await app.pressButton('Save and continue');
  await send.fillField('You send', '100');
  await send.pressContinue();

  await send.confirm();

  await expect(app.getText(/They received .*15,814/)).toBeVisible();
});

test('World is blocked while the rate feed is down', async ({
  app,
  devServer,
  send,
}) => {
  await setTransferSettings(devServer, { isRateFeedDown: true });
  await app.openAsMember({ balanceMinor: 20000 });
  await send.openHub();
  await send.chooseType('world');

  await send.chooseCountry('Japan');

  await expect(app.getText('Rates unavailable, try later')).toBeVisible();
});

test('after a dropped reply and a restart, the app shows the true result and sends nothing again', async ({
  app,
  devServer,
  page,
  send,
}) => {
  const recipient = await createRecipient(devServer);
  await app.openAsMember({ balanceMinor: 10000 });
  let submissionCount = 0;
  await page.route('**/transfers', async (route) => {
    submissionCount += 1;
    await route.fetch();
    await route.abort();
  });
  await page.route('**/transfers/*-*', (route) => route.abort());
  await send.reviewMemberTransfer(recipient, '45');
  await send.confirm();
  await expect(app.getText('Checking your transfer')).toBeVisible();

  await app.restart();
  await page.unroute('**/transfers/*-*');
  await app.unlock();

  await expect(app.getText('Sent to Léa B.')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('€55.00')).toBeVisible();
  expect(submissionCount).toBe(1);
});

test('after a dropped request, the app offers another try only once the draft has expired', async ({
  app,
  devServer,
  page,
  send,
}) => {
  const recipient = await createRecipient(devServer);
  await app.openAsMember({ balanceMinor: 10000 });
  await page.route('**/transfers', (route) => route.abort());
  await send.reviewMemberTransfer(recipient, '45');
  await send.confirm();
  await expect(app.getText('Checking your transfer')).toBeVisible();
  await expect(app.getButton('Try again')).toBeHidden();

  await app.advanceClock(121_000);

  await expect(app.getText('Not sent, nothing was taken')).toBeVisible();
  await expect(app.getButton('Try again')).toBeVisible();
});
