import { addMonths } from 'date-fns/addMonths';
import type { BillingPeriod } from '../../src/services/billing';

/** The content of a fake receipt. server/dev/fakestore verifies the same format. */
export interface StoreReceipt {
  purchaseId: string;
  period: BillingPeriod;
  purchasedAtSec: number;
  /** 0 while the purchase renews. */
  cancelledAtSec: number;
}

export function encodeReceipt(receipt: StoreReceipt): string {
  const { purchaseId, period, purchasedAtSec, cancelledAtSec } = receipt;
  return `florin-dev:${purchaseId}:${period}:${purchasedAtSec}:${cancelledAtSec}`;
}

export function decodeReceipt(encoded: string): StoreReceipt {
  const [, purchaseId = '', period, purchasedAt, cancelledAt] =
    encoded.split(':');
  return {
    purchaseId,
    period: period === 'year' ? 'year' : 'month',
    purchasedAtSec: Number(purchasedAt),
    cancelledAtSec: Number(cancelledAt),
  };
}

/** Returns the end of the last paid period. A purchase renews until it is cancelled. */
export function calculateExpiry(receipt: StoreReceipt, nowMs: number): Date {
  const periodMonths = receipt.period === 'year' ? 12 : 1;
  const purchasedAtMs = receipt.purchasedAtSec * 1000;
  const renewedUntilMs = receipt.cancelledAtSec * 1000 || nowMs;
  let paidMonths = periodMonths;
  while (addMonths(purchasedAtMs, paidMonths).getTime() <= renewedUntilMs) {
    paidMonths += periodMonths;
  }
  return addMonths(purchasedAtMs, paidMonths);
}
