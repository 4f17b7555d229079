export type BillingPeriod = 'month' | 'year';

/** A store subscription. Only the server's check of `receipt` grants Premium. */
export interface StorePurchase {
  period: BillingPeriod;
  /** RFC 3339 timestamp. */
  renewsAt: string;
  willRenew: boolean;
  receipt: string;
}

export type BillingResult =
  | { status: 'succeeded'; purchase: StorePurchase }
  | { status: 'cancelled' | 'failed' | 'not_found' | 'unavailable' };

/** App store billing. `cancelled` means that the user dismissed the store's sheet. */
export interface BillingService {
  getPlan(): Promise<BillingResult>;
  subscribe(period: BillingPeriod): Promise<BillingResult>;
  cancel(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
