import type { Schema } from '../../../api/types';
import { useStoredItem } from '../../../hooks/useStoredItem';

/** A submission whose outcome the server has not yet reported to this device. */
export interface UnresolvedTransfer {
  draft: Schema<'Transfer'>;
  idempotencyKey: string;
}

/** The record is saved before the request is sent, so that it outlasts a crash or restart. */
export function useUnresolvedTransferStore() {
  return useStoredItem<UnresolvedTransfer>('unresolvedTransfer');
}
