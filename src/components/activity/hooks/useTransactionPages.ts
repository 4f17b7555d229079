import { useEffect, useMemo, useState } from 'react';

import {
  type TransactionFilter,
  useListTransactionsInfiniteQuery,
} from '../../../api/endpoints/activity';
import { useHome } from '../../../hooks/useHome';

/**
 * The loaded pages of the history. Until the first one arrives, the
 * unfiltered history starts with the transactions that Home has cached.
 */
export function useTransactionPages(filter: TransactionFilter) {
  const { home } = useHome();
  const {
    currentData,
    error,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useListTransactionsInfiniteQuery(filter);
  const isFiltered = Object.values(filter).some(Boolean);
  const cachedTransactions = isFiltered ? undefined : home?.recentTransactions;
  const transactions = useMemo(
    () =>
      currentData?.pages.flatMap((page) => page.items) ?? cachedTransactions,
    [currentData, cachedTransactions]
  );

  // RTK Query ignores fetchNextPage during a refresh, so the request waits for it to end.
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  useEffect(() => {
    if (isNextPageRequested && !isFetching) {
      setIsNextPageRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isNextPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return {
    transactions,
    error: isFetching ? undefined : error,
    isComplete: currentData !== undefined && !hasNextPage,
    loadNextPage: () => setIsNextPageRequested(true),
    retryRequest: () => (hasNextPage ? fetchNextPage() : refetch()),
    refetch,
  };
}
