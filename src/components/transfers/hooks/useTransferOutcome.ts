import { useEffect, useState } from 'react';

import { api } from '../../../api/api';
import { useGetTransferQuery } from '../../../api/endpoints/transfers';
import { isApiError } from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useAppDispatch } from '../../../store/hooks';
import { useUnresolvedTransferStore } from './useUnresolvedTransferStore';

const POLL_INTERVALS_MS: Record<Schema<'Transfer'>['status'], number> = {
  draft: 2000,
  // Live events report a payout's result; polling covers a lost connection.
  submitted: 10_000,
  completed: 0,
  failed: 0,
};

/** Follows a transfer until its status is final. It only reads: the submission is never repeated. */
export function useTransferOutcome(
  lastKnown: Schema<'Transfer'>
): Schema<'Transfer'> {
  const dispatch = useAppDispatch();
  const { remove } = useUnresolvedTransferStore();
  const [polledStatus, setPolledStatus] = useState(lastKnown.status);
  const { currentData, error } = useGetTransferQuery(lastKnown.id, {
    pollingInterval: POLL_INTERVALS_MS[polledStatus],
    refetchOnMountOrArgChange: true,
  });

  // The server deletes old drafts only if they were never submitted.
  const isDraftDeleted = isApiError(error) && error.code === 'not_found';
  const transfer: Schema<'Transfer'> = isDraftDeleted
    ? { ...lastKnown, status: 'failed', failureReason: 'not_sent' }
    : (currentData ?? lastKnown);
  const { status } = transfer;

  useEffect(() => {
    setPolledStatus(status);
    if (status !== 'draft') {
      remove();
    }
    if (status !== lastKnown.status) {
      dispatch(api.util.invalidateTags(['Account', 'Transaction', 'Budget']));
    }
  }, [dispatch, lastKnown.status, remove, status]);

  return transfer;
}
