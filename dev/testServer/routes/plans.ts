import type { Schema } from '../../../src/api/types';
import { calculateExpiry, decodeReceipt } from '../../fakes/storeReceipt';
import { TestServerError } from '../errors';
import type { TestServer } from '../TestServer';

export const KNOWN_REFERRAL_CODE = 'FRIEND42';

export function buildPlanOverview(
  subscription: Partial<Schema<'Subscription'>> = {}
): Schema<'PlanOverview'> {
  const plan = subscription.plan ?? 'free';
  const freeAllowance = { freeTransfers: 3, freeAtmWithdrawals: 0 };
  const premiumAllowance = { freeTransfers: 10, freeAtmWithdrawals: 3 };
  const allowance = plan === 'free' ? freeAllowance : premiumAllowance;
  return {
    subscription: {
      plan,
      willRenew: false,
      referralMonthsBanked: 0,
      referralDaysBanked: 0,
      ...subscription,
    },
    usage: {
      plan,
      freeTransfersUsed: 0,
      freeTransfersLimit: allowance.freeTransfers,
      freeAtmWithdrawalsUsed: 0,
      freeAtmWithdrawalsLimit: allowance.freeAtmWithdrawals,
    },
    currency: 'EUR',
    prices: { monthlyMinor: 300, yearlyMinor: 2500, yearlySavingMinor: 1100 },
    freeAllowance,
    premiumAllowance,
    physicalCardFeeMinor: 1000,
  };
}

export function buildReferralOverview(
  changes: Partial<Schema<'ReferralOverview'>> = {}
): Schema<'ReferralOverview'> {
  return {
    referralCode: '7KQ4MX2P',
    referrals: [],
    monthsEarned: 0,
    monthsPerReferral: 2,
    hasInviter: false,
    ...changes,
  };
}

export function buildClosure(
  changes: Partial<Schema<'Closure'>> = {}
): Schema<'Closure'> {
  return {
    step: 'not_started',
    currency: 'EUR',
    balanceMinor: 0,
    owedMinor: 0,
    payableMinor: 0,
    hasPendingItems: false,
    retainedUntil: '2032-01-10',
    ...changes,
  };
}

function addSubscriptionRoutes(server: TestServer): void {
  let overview = buildPlanOverview();
  server.on('get', '/plan', () => overview);
  server.on('post', '/plan/receipts', ({ body }) => {
    const receipt = decodeReceipt(body.receipt);
    overview = buildPlanOverview({
      plan: 'premium',
      period: receipt.period,
      currentPeriodEnd: calculateExpiry(receipt, server.clock.now())
        .toISOString()
        .slice(0, 10),
      willRenew: receipt.cancelledAtSec === 0,
    });
    return overview;
  });
}

function addReferralRoutes(server: TestServer): void {
  let hasInviter = false;
  server.on('get', '/referrals', () => buildReferralOverview({ hasInviter }));
  server.on('post', '/referrals', ({ body }) => {
    if (body.referralCode !== KNOWN_REFERRAL_CODE) {
      throw new TestServerError(422, 'referral_code_invalid', {
        field: 'referralCode',
      });
    }
    hasInviter = true;
  });
}

function addOffboardingRoutes(server: TestServer): void {
  const getTimestamp = () => new Date(server.clock.now()).toISOString();
  let closure = buildClosure();
  server.on('get', '/data-export', () => ({
    exportedAt: '2027-01-10T12:00:00Z',
    data: { name: 'Léa' },
  }));
  server.on('get', '/closure', () => closure);
  server.on('post', '/closure', () => {
    closure = buildClosure({ step: 'closed', closedAt: getTimestamp() });
    return closure;
  });
  server.on('post', '/deletion', () => {
    const deletion = {
      deletionRequestedAt: getTimestamp(),
      erasureDate: '2027-01-17',
      retainedUntil: closure.retainedUntil,
    };
    closure = buildClosure({
      step: 'closed',
      closedAt: getTimestamp(),
      deletion,
    });
    return deletion;
  });
}

export function addPlansRoutes(server: TestServer): void {
  addSubscriptionRoutes(server);
  addReferralRoutes(server);
  addOffboardingRoutes(server);
}
