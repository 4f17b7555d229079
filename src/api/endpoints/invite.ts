import { api } from '../api';
import type { Schema } from '../types';

export const { useGetReferralsQuery, useAttachReferralCodeMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getReferrals: build.query<Schema<'ReferralOverview'>, void>({
        query: () => ({ path: '/referrals' }),
        providesTags: ['Referral'],
      }),
      attachReferralCode: build.mutation<
        void,
        Schema<'ReferralCodeAttachment'>
      >({
        query: (body) => ({ method: 'POST', path: '/referrals', body }),
        invalidatesTags: ['Referral', 'User'],
      }),
    }),
  });
