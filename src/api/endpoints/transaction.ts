import { api } from '../api';
import type { Schema } from '../types';

const transactionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTransaction: build.query<Schema<'Transaction'>, string>({
      query: (transactionId) => ({ path: `/transactions/${transactionId}` }),
      providesTags: ['Transaction'],
    }),
    updateTransactionCategory: build.mutation<
      Schema<'Transaction'>,
      { transactionId: string } & Schema<'CategoryChange'>
    >({
      query: ({ transactionId, ...body }) => ({
        method: 'PATCH',
        path: `/transactions/${transactionId}/category`,
        body,
      }),
      invalidatesTags: (result) => (result ? ['Transaction', 'Budget'] : []),
    }),
  }),
});

export const { useGetTransactionQuery, useUpdateTransactionCategoryMutation } =
  transactionApi;
