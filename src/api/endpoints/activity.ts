import { api } from '../api';
import type { Schema } from '../types';

// The first page is small so that it appears quickly. Later ones are large
// because a refresh fetches every loaded page again.
const FIRST_PAGE_SIZE = 30;
const LATER_PAGE_SIZE = 100;

export interface TransactionFilter {
  query?: string;
  direction?: Schema<'TransactionDirection'>;
  category?: Schema<'Category'>;
  month?: string;
}

export const activityApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTransactions: build.infiniteQuery<
      Schema<'TransactionPage'>,
      TransactionFilter,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        path: '/transactions',
        params: {
          ...filter,
          cursor: cursor ?? undefined,
          limit: cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE,
        },
      }),
      providesTags: ['Transaction'],
    }),
    getMerchantSummary: build.query<Schema<'MerchantSummary'>, string>({
      query: (transactionId) => ({
        path: `/transactions/${transactionId}/merchant-summary`,
      }),
      providesTags: ['Transaction'],
    }),
  }),
});

export const { useListTransactionsInfiniteQuery, useGetMerchantSummaryQuery } =
  activityApi;
