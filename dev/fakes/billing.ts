import type { BillingResult, BillingService } from '../../src/services';
import type { BillingPeriod } from '../../src/services/billing';
import { getDeviceTime, type SimulatedDevice } from './device';
import {
  calculateExpiry,
  decodeReceipt,
  encodeReceipt,
  type StoreReceipt,
} from './storeReceipt';

/** A store that keeps one purchase in the device state. It also runs in debug phone builds. */
export function createFakeBilling(device: SimulatedDevice): BillingService {
  const getNowSec = () => Math.floor(getDeviceTime(device) / 1000);

  function findActiveReceipt(): StoreReceipt | undefined {
    const { storeReceipt } = device.getState();
    if (!storeReceipt) {
      return undefined;
    }
    const receipt = decodeReceipt(storeReceipt);
    const nowMs = getDeviceTime(device);
    return calculateExpiry(receipt, nowMs).getTime() > nowMs
      ? receipt
      : undefined;
  }

  function describeReceipt(receipt: StoreReceipt | undefined): BillingResult {
    if (!receipt) {
      return { status: 'not_found' };
    }
    const purchase = {
      period: receipt.period,
      renewsAt: calculateExpiry(receipt, getDeviceTime(device)).toISOString(),
      willRenew: receipt.cancelledAtSec === 0,
      receipt: encodeReceipt(receipt),
    };
    return { status: 'succeeded', purchase };
  }

  /** Stands for the store's sheet: saves `receipt` unless the device simulates another outcome. */
  async function saveReceipt(
    receipt: StoreReceipt | undefined
  ): Promise<BillingResult> {
    const { billingOutcome } = device.getState();
    if (billingOutcome !== 'succeeded') {
      return { status: billingOutcome };
    }
    if (receipt) {
      device.update({ storeReceipt: encodeReceipt(receipt) });
    }
    return describeReceipt(receipt);
  }

  function subscribe(period: BillingPeriod) {
    const receipt = findActiveReceipt();
    if (receipt?.period === period && receipt.cancelledAtSec !== 0) {
      return saveReceipt({ ...receipt, cancelledAtSec: 0 });
    }
    const purchaseId = Math.random().toString(36).slice(2);
    return saveReceipt({
      purchaseId,
      period,
      purchasedAtSec: getNowSec(),
      cancelledAtSec: 0,
    });
  }

  function cancel() {
    const receipt = findActiveReceipt();
    return saveReceipt(receipt && { ...receipt, cancelledAtSec: getNowSec() });
  }

  return {
    getPlan: async () =>
      device.getState().billingOutcome === 'unavailable'
        ? { status: 'unavailable' }
        : describeReceipt(findActiveReceipt()),
    subscribe,
    cancel,
    restore: () => saveReceipt(findActiveReceipt()),
  };
}
