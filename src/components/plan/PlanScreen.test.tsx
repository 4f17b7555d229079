import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openRoute,
  pressButton,
  renderApp,
  TestServerError,
  TestServerTimeout,
} from '../../../dev/testing';
import { buildPlanOverview } from '../../../dev/testServer/routes/plans';
import type { Schema } from '../../api/types';

const NOW = '2027-01-10T12:00:00Z';
const YEARLY_RECEIPT = `florin-dev:purchase-1:year:${Date.parse(NOW) / 1000}:0`;

async function openPlan(options: Parameters<typeof renderApp>[0] = {}) {
  const environment = await renderApp({ now: NOW, ...options });
  await openRoute('Plan');
  return environment;
}

function openPlanWith(subscription: Partial<Schema<'Subscription'>>) {
  return openPlan({
    routes: (server) =>
      server.on('get', '/plan', () => buildPlanOverview(subscription)),
  });
}

describe('subscribing', () => {
  it('offers the yearly plan with its saving', async () => {
    await openPlan();

    expect(await screen.findByText('Save €11 a year')).toBeOnTheScreen();
  });

  it('shows the renewal date after a yearly purchase', async () => {
    await openPlan();

    await pressButton('Subscribe yearly');

    expect(
      await screen.findByText('Renews on 10 January 2028')
    ).toBeOnTheScreen();
  });

  it('buys the selected monthly period', async () => {
    await openPlan();

    fireEvent.press(await screen.findByRole('tab', { name: 'Monthly · €3' }));
    await pressButton('Subscribe monthly');

    expect(
      await screen.findByText('Renews on 10 February 2027')
    ).toBeOnTheScreen();
  });

  it('sends no receipt when the payment fails', async () => {
    const { server } = await openPlan({ device: { billingOutcome: 'failed' } });

    await pressButton('Subscribe yearly');

    expect(await screen.findByText(/you weren't charged/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/plan/receipts')).toEqual([]);
  });

  it('shows no error when the store sheet is dismissed', async () => {
    await openPlan({ device: { billingOutcome: 'cancelled' } });

    await pressButton('Subscribe yearly');

    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Restore purchase' })
      ).toBeEnabled()
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('disables Subscribe when billing is unavailable', async () => {
    await openPlan({ device: { billingOutcome: 'unavailable' } });

    expect(
      await screen.findByText(/Subscriptions aren't available/)
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Subscribe yearly' })
    ).toBeDisabled();
  });

  it('disables Subscribe when the network is offline', async () => {
    const { device } = await openPlan();
    await screen.findByText('Save €11 a year');

    act(() => device.update({ isOnline: false }));

    expect(
      screen.getByRole('button', { name: 'Subscribe yearly' })
    ).toBeDisabled();
  });

  it('hides Subscribe while a paid receipt is undelivered', async () => {
    const { server } = await openPlan();
    server.on('post', '/plan/receipts', () => {
      throw new TestServerTimeout();
    });

    await pressButton('Subscribe yearly');

    expect(
      await screen.findByText(/hasn't reached Florin yet/)
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Subscribe yearly' })
    ).toBeNull();
  });

  it('retries a timed-out upload with the same receipt', async () => {
    const { server } = await openPlan();
    server.on('post', '/plan/receipts', () => {
      throw new TestServerTimeout();
    });
    await pressButton('Subscribe yearly');

    await pressButton('Retry');

    await waitFor(() =>
      expect(server.getRequests('post', '/plan/receipts')).toHaveLength(2)
    );
    const [first, second] = server.getRequests('post', '/plan/receipts');
    expect(second?.body).toEqual(first?.body);
  });
});

describe('cancelling', () => {
  it('keeps Premium until the period ends', async () => {
    await openPlan({ device: { storeReceipt: YEARLY_RECEIPT } });

    await pressButton('Cancel subscription');
    await pressButton('Stop renewing');

    expect(
      await screen.findByText('Premium until 10 January 2028')
    ).toBeOnTheScreen();
  });

  it('explains a subscription of another store account', async () => {
    await openPlanWith({
      plan: 'premium',
      period: 'year',
      currentPeriodEnd: '2028-01-10',
      willRenew: true,
    });

    await pressButton('Cancel subscription');
    await pressButton('Stop renewing');

    expect(
      await screen.findByText(/bought with another store account/)
    ).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it("restores the store account's purchase", async () => {
    const { device } = await openPlan();
    device.update({ storeReceipt: YEARLY_RECEIPT });

    await pressButton('Restore purchase');

    expect(
      await screen.findByText('Renews on 10 January 2028')
    ).toBeOnTheScreen();
  });

  it('reports a store account without a purchase', async () => {
    await openPlan();

    await pressButton('Restore purchase');

    expect(
      await screen.findByText('This store account has no Florin subscription.')
    ).toBeOnTheScreen();
  });

  it("reports another user's purchase", async () => {
    const { device, server } = await openPlan();
    device.update({ storeReceipt: YEARLY_RECEIPT });
    server.on('post', '/plan/receipts', () => {
      throw new TestServerError(409, 'receipt_already_used');
    });

    await pressButton('Restore purchase');

    expect(
      await screen.findByText(
        'This purchase belongs to another Florin account.'
      )
    ).toBeOnTheScreen();
  });

  it("sends the store's receipt after unlocking", async () => {
    const { server } = await renderApp({
      now: NOW,
      device: { storeReceipt: YEARLY_RECEIPT },
    });

    await waitFor(() =>
      expect(server.getRequests('post', '/plan/receipts')[0]?.body).toEqual({
        receipt: YEARLY_RECEIPT,
      })
    );
  });
});

it('shows the renewal date and the referral bonus separately', async () => {
  await openPlanWith({
    plan: 'premium',
    period: 'month',
    currentPeriodEnd: '2027-02-10',
    willRenew: true,
    referralMonthsBanked: 1,
    referralDaysBanked: 12,
  });

  expect(
    await screen.findByText('Renews on 10 February 2027')
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Referral bonus: 1 month, 12 days')
  ).toBeOnTheScreen();
});
