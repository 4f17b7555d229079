import { api } from '../api';
import type { Schema } from '../types';

export const { useGetPlanQuery, useSubmitReceiptMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getPlan: build.query<Schema<'PlanOverview'>, void>({
        query: () => ({ path: '/plan' }),
        providesTags: ['Plan', 'Account'],
      }),
      submitReceipt: build.mutation<
        Schema<'PlanOverview'>,
        Schema<'ReceiptSubmission'>
      >({
        query: (body) => ({ method: 'POST', path: '/plan/receipts', body }),
        invalidatesTags: (overview) => (overview ? ['Plan', 'Account'] : []),
      }),
    }),
  });
