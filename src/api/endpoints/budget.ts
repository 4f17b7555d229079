import { api } from '../api';
import type { Schema } from '../types';

type BudgetScope = Schema<'BudgetScope'>;

export const {
  useGetBudgetQuery,
  useSetBudgetLimitMutation,
  useRemoveBudgetLimitMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** Without a month, the server picks its current one. */
    getBudget: build.query<Schema<'Budget'>, { month?: string }>({
      query: (params) => ({ path: '/budget', params }),
      providesTags: ['Budget', 'Transaction'],
    }),
    setBudgetLimit: build.mutation<
      void,
      { scope: BudgetScope; amountMinor: number }
    >({
      query: ({ scope, amountMinor }) => ({
        method: 'PUT',
        path: `/budget/limits/${scope}`,
        body: { amountMinor },
      }),
      invalidatesTags: ['Budget'],
    }),
    removeBudgetLimit: build.mutation<void, BudgetScope>({
      query: (scope) => ({ method: 'DELETE', path: `/budget/limits/${scope}` }),
      invalidatesTags: ['Budget'],
    }),
  }),
});
