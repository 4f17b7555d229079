import type { Schema } from '../../../api/types';
import { useStoredItem } from '../../../hooks/useStoredItem';

/**
 * The draft of a submission whose outcome the server has not yet reported to this device.
 * It is saved before the request is sent, so that it outlasts a crash or restart.
 */
export function useUnresolvedTransferStore() {
  return useStoredItem<Schema<'Transfer'>>('unresolvedTransfer');
}
