import { activityApi } from '../../../api/endpoints/activity';
import { useGetTransactionQuery } from '../../../api/endpoints/transaction';
import type { AppState } from '../../../store/createAppStore';
import { useAppSelector } from '../../../store/hooks';

/** Looks for a transaction on the cached Home and on the loaded pages of Activity. */
function selectListedTransaction(state: AppState, transactionId: string) {
  const activityPages = activityApi.util
    .selectCachedArgsForQuery(state, 'listTransactions')
    .flatMap(
      (filter) =>
        activityApi.endpoints.listTransactions.select(filter)(state).data
          ?.pages ?? []
    );
  return [
    ...(state.offlineCache.home?.recentTransactions ?? []),
    ...activityPages.flatMap((page) => page.items),
  ].find(({ id }) => id === transactionId);
}

/** One transaction. Until the server answers, it comes from the list that it was opened from. */
export function useTransaction(transactionId: string) {
  const { currentData, error, refetch } = useGetTransactionQuery(transactionId);
  const transaction = useAppSelector(
    (state) => currentData ?? selectListedTransaction(state, transactionId)
  );
  return { transaction, error, refetch };
}
