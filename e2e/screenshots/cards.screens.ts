import type { Schema } from '../../src/api/types';
import {
  listCards,
  ONLINE_PURCHASE,
  orderPhysicalCard,
  sendCardPayment,
  shipPhysicalCard,
} from '../support/cards';
import { expect, type PhoneApp, test } from './fixtures';

const CAMILLE = { firstName: 'Camille', lastName: 'Martin' };
const GROCERIES = { merchant: 'Marché Bastille', merchantCategoryCode: '5411' };

async function openCards(app: PhoneApp, tabName: string) {
  await app.page.getByRole('tab', { name: tabName }).click();
}

async function selectCard(app: PhoneApp, cardName: string) {
  const card = app.getButton(new RegExp(`^${cardName}`));
  // A real click would first scroll the card into view, and then reveal it.
  await card.dispatchEvent('click');
  await expect(card).toBeInViewport({ ratio: 1 });
}

test('virtual card', async ({ app, page, devServer, capture, t }) => {
  const member = await devServer.createMember({
    ...CAMILLE,
    balanceMinor: 200000,
  });
  const [card] = await listCards(devServer, member);
  await devServer.sendAs(member, 'PATCH', `/cards/${card!.id}`, {
    limitMonthlyMinor: 150000,
  });
  await sendCardPayment(devServer, member, {
    ...GROCERIES,
    amountMinor: 64240,
  });
  await app.openAs(member);
  await openCards(app, t('cards.title'));
  await expect(app.getText(t('cards.limit.title'))).toBeVisible();
  await capture('virtual');

  await app.pressButton(t('cards.actions.limits'));
  await app.enterCode('600');
  await capture('limit');
  await app.enterCode('00');
  await app.pressButton(t('cards.limit.save'));
  await capture('limit-out-of-range');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('cards.actions.showDetails'));
  await app.enterCode();
  await expect(app.getButton(t('cards.actions.copyNumber'))).toBeVisible();
  await capture('revealed');
  await app.pressButton(t('cards.actions.hideDetails'));

  await app.updateDevice({ isOnline: false });
  await capture('offline');
  await app.updateDevice({ isOnline: true });

  await app.getText(t('cards.validUntil')).scrollIntoViewIfNeeded();
  await capture('virtual-settings');
  await app.pressButton(t('cards.replace.action'));
  await capture('replace');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('cards.actions.freeze'));
  await expect(app.getText(t('cards.notices.frozen'))).toBeVisible();
  await page
    .getByRole('button', { name: t('cards.names.virtual') })
    .scrollIntoViewIfNeeded();
  await capture('frozen');
});

test('loading, error and expired', async ({
  app,
  page,
  devServer,
  capture,
  t,
}) => {
  const member = await app.openAsMember(CAMILLE);
  const cardList = await devServer.sendAs<Schema<'CardList'>>(
    member,
    'GET',
    '/cards'
  );
  const headers = { 'Access-Control-Allow-Origin': '*' };
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/cards', (route) => failure.then(() => route.abort()));
  await openCards(app, t('cards.title'));
  await capture('loading');

  failRequests();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('error');

  // Moving the shared clock three years would affect the worker's other tests.
  const expired = { ...cardList.cards[0]!, status: 'expired' };
  const cards = [expired, { ...expired, type: 'physical', id: member.userId }];
  await page.route('**/cards', (route) =>
    route.fulfill({ headers, json: { ...cardList, cards } })
  );
  await app.pressButton(t('common.retry'));
  await expect(app.getButton(t('cards.replace.action'))).toBeVisible();
  await capture('virtual-expired');
  await selectCard(app, t('cards.names.physical'));
  await capture('physical-expired');
});

test('ordering', async ({ app, devServer, capture, t }) => {
  const member = await app.openAsMember({ ...CAMILLE, balanceMinor: 500 });
  await openCards(app, t('cards.title'));
  await selectCard(app, t('cards.names.physical'));
  await expect(app.getText(t('cards.benefits.shops.title'))).toBeVisible();
  await capture('physical-not-ordered');

  await app.pressButton(t('cards.order.action'));
  await capture('order-address');
  await app.pressButton(t('common.continue'));
  await expect(app.getText(t('errors.insufficient_funds'))).toBeVisible();
  await capture('order-insufficient-funds');

  await devServer.post('/dev/bank-credits', {
    userId: member.userId,
    amountMinor: 12000,
    senderName: 'Studio Lumen',
  });
  await expect(app.getText(t('cards.order.balanceAfter'))).toBeVisible();
  await capture('order-review');
  await app.pressButton(t('cards.order.confirm', { fee: '' }));
  await app.enterCode();
  await expect(app.getText(t('cards.order.successTitle'))).toBeVisible();
  await capture('order-placed');

  await app.pressButton(t('common.done'));
  await expect(app.getButton(t('cards.statuses.ordered'))).toBeInViewport({
    ratio: 1,
  });
  await capture('physical-ordered');
  await shipPhysicalCard(devServer, member, 'shipped');
  await expect(app.getText(t('cards.statuses.shipped'))).toBeVisible();
  await capture('physical-shipped');
  await shipPhysicalCard(devServer, member, 'delivered');
  await expect(app.getText(t('cards.delivery.arrived'))).toBeVisible();
  await capture('physical-inactive');
});

test('activation and loss', async ({ app, page, devServer, capture, t }) => {
  const member = await devServer.createMember({
    ...CAMILLE,
    balanceMinor: 5000,
  });
  await orderPhysicalCard(devServer, member);
  const last4 = await shipPhysicalCard(devServer, member, 'delivered');
  await app.openAs(member);
  await openCards(app, t('cards.title'));
  await selectCard(app, t('cards.names.physical'));
  await app.pressButton(t('cards.activation.action'));

  async function enterDigits(digits: string) {
    await page.getByLabel(t('cards.activation.digits')).fill(digits);
    await app.pressButton(t('common.continue'));
  }

  async function confirmPin() {
    await app.enterCode('72947294');
    await expect(page.getByRole('dialog')).toBeVisible();
    await app.enterCode();
  }

  await capture('activate-digits');
  await enterDigits(last4 === '0000' ? '1111' : '0000');
  await capture('activate-pin');
  await app.enterCode('72947295');
  await capture('activate-pin-mismatch');
  await confirmPin();
  await expect(
    app.getText(t('cards.activation.mismatch', { count: 4 }))
  ).toBeVisible();
  await capture('activate-wrong-digits');
  await enterDigits(last4);
  await confirmPin();
  await expect(app.getText(t('cards.activation.successTitle'))).toBeVisible();
  await capture('activated');

  await app.pressButton(t('common.done'));
  await capture('physical-active');
  await app.pressButton(t('cards.pin.change'));
  await capture('change-pin');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('cards.lost.action'));
  await capture('report-lost');
  await app.pressButton(t('cards.lost.confirm'));
  await expect(app.getText(t('cards.notices.lost'))).toBeVisible();
  await capture('physical-lost');
});

test('activation locked', async ({ app, devServer, capture, t }) => {
  const member = await devServer.createMember({
    ...CAMILLE,
    balanceMinor: 1000,
  });
  const card = await orderPhysicalCard(devServer, member);
  const last4 = await shipPhysicalCard(devServer, member, 'delivered');
  const wrongAttempt = {
    last4: last4 === '0000' ? '1111' : '0000',
    pin: '7294',
  };
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await expect(
      devServer.sendAs(
        member,
        'POST',
        `/cards/${card.id}/activation`,
        wrongAttempt
      )
    ).rejects.toThrow();
  }
  await app.openAs(member);
  await openCards(app, t('cards.title'));
  await selectCard(app, t('cards.names.physical'));
  await expect(app.getText(t('errors.card_activation_locked'))).toBeVisible();
  await capture('activation-locked');
});

test('3-D Secure', async ({ app, devServer, capture, t }) => {
  const member = await app.openAsMember({ ...CAMILLE, balanceMinor: 50000 });

  async function openChallenge(options = ONLINE_PURCHASE) {
    await sendCardPayment(devServer, member, options);
    await expect(app.getButton(t('cards.challenge.decline'))).toBeVisible();
  }

  async function captureResult(name: string, title: string) {
    await expect(app.getText(title)).toBeVisible();
    await capture(name);
    await app.pressButton(t('common.done'));
  }

  await openChallenge();
  await capture('3ds-pending');
  await app.pressButton(t('common.close'));
  await openCards(app, t('cards.title'));
  await capture('3ds-waiting');
  await app.pressButton(t('cards.challenge.review'));
  await app.pressButton(t('cards.challenge.approve'));
  await app.enterCode();
  await captureResult('3ds-approved', t('cards.challenge.approvedTitle'));

  await openChallenge({
    ...ONLINE_PURCHASE,
    originalAmountMinor: 14500,
    originalCurrency: 'JPY',
  });
  await capture('3ds-foreign');
  await app.pressButton(t('cards.challenge.decline'));
  await captureResult('3ds-declined', t('cards.challenge.declinedTitle'));

  await openChallenge();
  const { now } = await devServer.get<{ now: string }>('/dev/clock');
  await devServer.put('/dev/clock', {
    now: new Date(Date.parse(now) + 300_000),
  });
  await captureResult('3ds-expired', t('cards.challenge.expiredTitle'));
});

test('payment details', async ({ app, devServer, capture, t }) => {
  const member = await devServer.createMember({
    ...CAMILLE,
    balanceMinor: 50000,
  });
  const hotel = await sendCardPayment(devServer, member, {
    merchant: 'Hôtel du Port',
    merchantCategoryCode: '7011',
    amountMinor: 20000,
  });
  await devServer.post(`/dev/card-payments/${hotel.paymentId}/clearing`, {
    amountMinor: 14000,
  });
  await devServer.post(`/dev/card-payments/${hotel.paymentId}/refund`, {
    amountMinor: 4000,
  });
  const cash = await sendCardPayment(devServer, member, {
    kind: 'atm',
    merchant: 'ATM République',
    amountMinor: 4000,
  });
  await devServer.post(`/dev/card-payments/${cash.paymentId}/reversal`, {});
  await sendCardPayment(devServer, member, { ...GROCERIES, amountMinor: 2380 });
  await sendCardPayment(devServer, member, {
    merchant: 'Atelier Nord',
    amountMinor: 59000,
  });
  await app.openAs(member);

  const merchantsByName = {
    'payment-declined': 'Atelier Nord',
    'payment-hold': 'Marché Bastille',
    'payment-reversed': 'ATM République',
  };
  for (const [name, merchant] of Object.entries(merchantsByName)) {
    await app.pressButton(merchant);
    await expect(app.getText(t('cards.payment.method'))).toBeVisible();
    await capture(name);
    await app.pressButton(t('common.back'));
  }

  await app.getButton('Hôtel du Port').first().click();
  await expect(app.getText(t('cards.payment.refundOf'))).toBeVisible();
  await capture('payment-refund');
  await app.pressButton(t('cards.payment.viewPurchase'));
  await expect(app.getText(t('cards.payment.firstHeld'))).toBeVisible();
  await capture('payment-refunded-purchase');
});
