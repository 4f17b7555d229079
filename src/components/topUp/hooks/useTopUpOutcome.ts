import { useEffect } from 'react';

import { api } from '../../../api/api';
import { topUpApi } from '../../../api/endpoints/topUp';
import { convertToApiError } from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useAppDispatch } from '../../../store/hooks';

const POLL_INTERVAL_MS = 2000;

export type TopUpOutcome =
  | 'completed'
  | 'pending'
  | 'card_declined'
  | 'not_charged'
  | 'notReceived'
  | 'unknown';

function getOutcome(
  topUp: Schema<'TopUp'> | undefined,
  error: unknown
): TopUpOutcome {
  if (!topUp) {
    return convertToApiError(error).code === 'not_found'
      ? 'notReceived'
      : 'unknown';
  }
  return topUp.status === 'failed'
    ? (topUp.failureReason ?? 'not_charged')
    : topUp.status;
}

/** Polls a top-up until it has completed or failed. */
export function useTopUpOutcome(idempotencyKey: string) {
  const dispatch = useAppDispatch();
  const { data: topUp, error } =
    topUpApi.endpoints.getTopUp.useQueryState(idempotencyKey);
  const status = topUp?.status;
  const isFinal = status === 'completed' || status === 'failed';
  topUpApi.endpoints.getTopUp.useQuerySubscription(idempotencyKey, {
    pollingInterval: isFinal ? 0 : POLL_INTERVAL_MS,
  });

  // Home must show the new status even when the WebSocket is down.
  useEffect(() => {
    if (status) {
      dispatch(api.util.invalidateTags(['Account', 'Transaction']));
    }
  }, [dispatch, status]);

  return {
    outcome: getOutcome(topUp, error),
    transactionId: topUp?.transactionId,
  };
}
