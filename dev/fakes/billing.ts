import { addMonths } from 'date-fns/addMonths';
import type {
  BillingResult,
  BillingService,
  StorePurchase,
} from '../../src/services';
import { getDeviceTime, type SimulatedDevice } from './device';

/** A store that keeps one purchase in memory. It also runs in debug phone builds. */
export function createFakeBilling(device: SimulatedDevice): BillingService {
  let purchase: StorePurchase | null = null;

  function getResult(): BillingResult {
    return purchase
      ? { status: 'succeeded', purchase }
      : { status: 'not_found' };
  }

  async function changePurchase(
    nextPurchase: StorePurchase | null
  ): Promise<BillingResult> {
    const { billingOutcome } = device.getState();
    if (billingOutcome !== 'succeeded') {
      return { status: billingOutcome };
    }
    purchase = nextPurchase;
    return getResult();
  }

  return {
    getPlan: async () => getResult(),
    subscribe(period) {
      const now = getDeviceTime(device);
      return changePurchase({
        period,
        renewsAt: addMonths(now, period === 'year' ? 12 : 1).toISOString(),
        willRenew: true,
        receipt: `${period}:${now}`,
      });
    },
    cancel: () => changePurchase(purchase && { ...purchase, willRenew: false }),
    restore: () => changePurchase(purchase),
  };
}
