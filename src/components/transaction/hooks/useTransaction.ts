import { useGetTransactionQuery } from '../../../api/endpoints/transaction';
import { useHome } from '../../../hooks/useHome';

/** One transaction. Until the server answers, it comes from the cached Home when it is listed there. */
export function useTransaction(transactionId: string) {
  const { home } = useHome();
  const { currentData, error, refetch } = useGetTransactionQuery(transactionId);
  const transaction =
    currentData ??
    home?.recentTransactions.find(({ id }) => id === transactionId);
  return { transaction, error, refetch };
}
