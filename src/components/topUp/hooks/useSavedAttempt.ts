import type { Schema } from '../../../api/types';
import { useStoredItem } from '../../../hooks/useStoredItem';

/** What is needed to look up a top-up. It holds no card data. */
export type TopUpAttempt = {
  idempotencyKey: string;
  amountMinor: number;
  currency: Schema<'Currency'>;
};

/** The attempt whose outcome the user has not seen yet. It survives a restart. */
export function useSavedAttempt() {
  return useStoredItem<TopUpAttempt>('topUpAttempt');
}
