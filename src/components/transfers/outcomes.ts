import type { Schema } from '../../api/types';

export type TransferOutcome =
  | 'unknown'
  | 'pending'
  | 'completed'
  | NonNullable<Schema<'Transfer'>['failureReason']>;

/** Merges status and failure reason into what the member is told after pressing Confirm. */
export function getOutcome(transfer: Schema<'Transfer'>): TransferOutcome {
  switch (transfer.status) {
    case 'draft':
      return 'unknown';
    case 'submitted':
      return 'pending';
    case 'completed':
      return 'completed';
    case 'failed':
      return transfer.failureReason ?? 'rejected';
  }
}
