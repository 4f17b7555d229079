import { topUpApi } from '../../../api/endpoints/topUp';
import { isOutcomeUnknown } from '../../../api/errors';
import type { Schema } from '../../../api/types';
import { useApiClient } from '../../../hooks/useApiClient';
import { useAppDispatch } from '../../../store/hooks';
import { type TopUpAttempt, useSavedAttempt } from './useSavedAttempt';

/**
 * Returns a function that sends a top-up once. It throws only when the server has refused the
 * request. After a timeout it resolves, and the result screen polls for the outcome.
 */
export function useSubmitTopUp() {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const savedAttempt = useSavedAttempt();

  return async (
    attempt: TopUpAttempt,
    card: Schema<'DebitCard'>
  ): Promise<void> => {
    const { idempotencyKey, amountMinor } = attempt;
    const body: Schema<'TopUpRequest'> = { idempotencyKey, amountMinor, card };
    await savedAttempt.save(attempt);
    try {
      const topUp = await client.send<Schema<'TopUp'>>({
        method: 'POST',
        path: '/top-ups',
        body,
      });
      await dispatch(
        topUpApi.util.upsertQueryData('getTopUp', idempotencyKey, topUp)
      );
    } catch (error) {
      if (!isOutcomeUnknown(error)) {
        await savedAttempt.remove();
        throw error;
      }
    }
  };
}
