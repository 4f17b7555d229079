import type { BillingResult, BillingService } from '../billing';

async function reportUnavailable(): Promise<BillingResult> {
  return { status: 'unavailable' };
}

/** Release builds have no store integration, and the Plan screen says so. */
export const unavailableBilling: BillingService = {
  getPlan: reportUnavailable,
  subscribe: reportUnavailable,
  cancel: reportUnavailable,
  restore: reportUnavailable,
};
