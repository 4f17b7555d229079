import type { Schema } from '../../api/types';
import type { BillingPeriod } from '../../services/billing';

/** Returns the period that a store bills, or undefined on Free and during a referral period. */
export function getBilledPeriod({
  period,
}: Schema<'Subscription'>): BillingPeriod | undefined {
  return period === 'referral' ? undefined : period;
}
