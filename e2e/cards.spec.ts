import { expect, type PhoneApp, test } from './fixtures';
import {
  listCards,
  ONLINE_PURCHASE,
  orderPhysicalCard,
  sendCardPayment,
  shipPhysicalCard,
} from './support/cards';

const MINUTE_MS = 60_000;

async function openTab(app: PhoneApp, name: string) {
  await app.page.getByRole('tab', { name }).click();
}

async function openOrderReview(app: PhoneApp) {
  await openTab(app, 'Cards');
  await app.pressButton('Order physical card');
  await app.pressButton('Continue');
}

test('acceptance 4: the third ATM withdrawal on Premium is free and the fourth costs €1', async ({
  app,
  devServer,
}) => {
  const member = await app.openAsMember({
    plan: 'premium',
    balanceMinor: 20000,
  });
  const withdrawCash = (merchant: string) =>
    sendCardPayment(devServer, member, {
      kind: 'atm',
      amountMinor: 2000,
      merchant,
    });
  await withdrawCash('ATM Bastille');
  await withdrawCash('ATM Nation');

  const third = await withdrawCash('ATM Opéra');
  const fourth = await withdrawCash('ATM République');

  expect(third).toMatchObject({ status: 'approved', feeMinor: 0 });
  expect(fourth).toMatchObject({ status: 'approved', feeMinor: 100 });
  await expect(app.getText('€119.00')).toBeVisible();
  await app.pressButton(/ATM République/);
  await expect(app.getText('€1.00')).toBeVisible();
});

test('acceptance 5: a balance of €5 blocks the physical card order', async ({
  app,
}) => {
  await app.openAsMember({ balanceMinor: 500 });

  await openOrderReview(app);

  await expect(app.getText('Insufficient funds')).toBeVisible();
  await expect(app.getButton('Order for €10')).toBeDisabled();
});

test('acceptance 5: a balance of €20 orders a card that is valid for three years', async ({
  app,
  devServer,
}) => {
  const member = await app.openAsMember({ balanceMinor: 2000 });
  await openOrderReview(app);

  await app.pressButton('Order for €10');
  await app.enterCode();
  await app.pressButton('Done');

  await expect(app.getButton('Physical card, Ordered')).toBeInViewport({
    ratio: 0.9,
  });
  const [, card] = await listCards(devServer, member);
  const [issueYear, ...issueDay] = card!.issuedAt.split('-');
  expect(card!.validUntil).toBe(
    [Number(issueYear) + 3, ...issueDay].join('-').replace('-02-29', '-02-28')
  );
  expect(await devServer.sendAs(member, 'GET', '/home')).toMatchObject({
    account: { balanceMinor: 1000 },
  });
});

test('acceptance 9: an unanswered challenge expires after 5 minutes and declines the payment', async ({
  app,
  devServer,
}) => {
  const member = await devServer.createMember({ balanceMinor: 10000 });
  await sendCardPayment(devServer, member, ONLINE_PURCHASE);
  await app.openAs(member);
  await expect(app.getButton('Approve')).toBeVisible();

  // Only the server's clock moves: five idle minutes on the phone would lock the app.
  const { now } = await devServer.get<{ now: string }>('/dev/clock');
  await devServer.put('/dev/clock', {
    now: new Date(Date.parse(now) + 5 * MINUTE_MS),
  });

  await expect(app.getText('Request expired')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getButton(/Nordic Outdoor Store.*Declined/)).toBeVisible();
  await expect(app.getText(/^€100\.00$/).first()).toBeVisible();
});

test('a challenge opens in the running app, and its approval holds the amount', async ({
  app,
  devServer,
}) => {
  const member = await app.openAsMember({ balanceMinor: 10000 });

  await sendCardPayment(devServer, member, ONLINE_PURCHASE);
  await app.pressButton('Approve');
  await app.enterCode();

  await expect(app.getText('Payment approved')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('€10.01')).toBeVisible();
});

test('a tapped 3-D Secure push opens its challenge only after the lock screen', async ({
  app,
  devServer,
}) => {
  const member = await devServer.createMember({ balanceMinor: 20000 });
  const tokenRegistration = app.page.waitForResponse(
    (response) =>
      response.url().endsWith('/push-token') &&
      response.request().method() === 'PUT'
  );
  await app.openAs(member, { notificationPermission: 'granted' });
  await tokenRegistration;
  await app.restart();
  await expect(app.getButton('0', true)).toBeVisible();
  await sendCardPayment(devServer, member, {
    ...ONLINE_PURCHASE,
    merchant: 'Atelier Nord',
  });
  await sendCardPayment(devServer, member, ONLINE_PURCHASE);
  const pushes = await devServer.get<
    { body: string; data: Record<string, string> }[]
  >(`/dev/pushes?userId=${member.userId}`);
  const push = pushes.find(({ body }) =>
    body.includes('Nordic Outdoor Store')
  )!;
  expect(push.body).not.toContain('89');

  await app.updateDevice({ pressedNotification: push.data });
  await expect(app.getText('Nordic Outdoor Store')).toBeHidden();
  await app.unlock();

  await expect(app.getText('Nordic Outdoor Store')).toBeVisible();
});

test('a payment on a frozen card says why it failed and offers to unfreeze', async ({
  app,
  devServer,
}) => {
  const member = await app.openAsMember({ balanceMinor: 10000 });
  const purchase = { amountMinor: 5900, merchant: 'Atelier Nord' };
  await openTab(app, 'Cards');
  await app.pressButton('Freeze');
  await expect(app.getButton('Unfreeze')).toBeVisible();
  await sendCardPayment(devServer, member, purchase);

  await openTab(app, 'Home');
  await app.pressButton(/Atelier Nord/);
  await expect(app.getText('This card was frozen.')).toBeVisible();
  await app.pressButton('Unfreeze card');
  await app.enterCode();

  await expect(app.getText('Card unfrozen')).toBeVisible();
  expect(await sendCardPayment(devServer, member, purchase)).toMatchObject({
    status: 'approved',
  });
});

test('a delivered card is activated with its digits and a PIN', async ({
  app,
  devServer,
}) => {
  const member = await devServer.createMember({ balanceMinor: 1000 });
  await orderPhysicalCard(devServer, member);
  const last4 = await shipPhysicalCard(devServer, member, 'delivered');
  await app.openAs(member);
  await openTab(app, 'Cards');
  await app.getButton(/^Physical card/).scrollIntoViewIfNeeded();

  await app.pressButton('Activate card');
  await app.page.getByLabel('Last 4 digits').fill(last4);
  await app.pressButton('Continue');
  await app.enterCode('72947294');
  await expect(app.getText('Enter your code')).toBeVisible();
  await app.enterCode();
  await app.pressButton('Done');

  await expect(
    app.getButton(`Physical card, ending in ${last4}, Active`)
  ).toBeVisible();
});

test('the revealed number ends in the card’s last digits and can be copied', async ({
  app,
  devServer,
}) => {
  const member = await app.openAsMember();
  const [card] = await listCards(devServer, member);
  await openTab(app, 'Cards');

  await app.pressButton('Show details');
  await app.enterCode();
  await app.pressButton('Copy number');

  expect((await app.getDeviceState()).clipboardText).toMatch(
    new RegExp(`^\\d{12}${card!.last4}$`)
  );
});
