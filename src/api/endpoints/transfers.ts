import { api } from '../api';
import type { Schema } from '../types';

export type QuoteRequest = {
  amountMinor: number;
  receiveCurrency: string;
  country: string;
};

export const {
  useCheckBeneficiaryNameMutation,
  useCreateBeneficiaryMutation,
  useCreateQuoteQuery,
  useCreateTransferDraftMutation,
  useDeleteBeneficiaryMutation,
  useFindMemberMutation,
  useGetDestinationQuery,
  useGetTransferQuery,
  useLazyListPhoneOffersQuery,
  useListBeneficiariesQuery,
  useListPhoneOffersQuery,
  useListRecentPayeesQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    findMember: build.mutation<Schema<'Payee'>, Schema<'MemberSearch'>>({
      query: (body) => ({ method: 'POST', path: '/members/search', body }),
    }),
    listRecentPayees: build.query<Schema<'PayeeList'>, void>({
      query: () => ({ path: '/payees/recent' }),
      providesTags: ['Transfer', 'Beneficiary'],
    }),
    listBeneficiaries: build.query<Schema<'BeneficiaryList'>, void>({
      query: () => ({ path: '/beneficiaries' }),
      providesTags: ['Beneficiary'],
    }),
    createBeneficiary: build.mutation<
      Schema<'Beneficiary'>,
      Schema<'BeneficiaryRequest'>
    >({
      query: (body) => ({ method: 'POST', path: '/beneficiaries', body }),
      invalidatesTags: (result) => (result ? ['Beneficiary'] : []),
    }),
    deleteBeneficiary: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', path: `/beneficiaries/${id}` }),
      invalidatesTags: ['Beneficiary', 'Transfer'],
    }),
    checkBeneficiaryName: build.mutation<Schema<'NameCheck'>, string>({
      query: (id) => ({
        method: 'POST',
        path: `/beneficiaries/${id}/name-check`,
      }),
    }),
    listPhoneOffers: build.query<Schema<'PhoneOfferList'>, string>({
      query: (phoneNumber) => ({
        method: 'POST',
        path: '/phone-offers/search',
        body: { phoneNumber },
      }),
    }),
    getDestination: build.query<Schema<'Destination'>, string>({
      query: (country) => ({ path: '/fx/destination', params: { country } }),
    }),
    createQuote: build.query<Schema<'Quote'>, QuoteRequest>({
      query: (params) => ({ path: '/fx/quote', params }),
      keepUnusedDataFor: 0,
    }),
    createTransferDraft: build.mutation<
      Schema<'Transfer'>,
      Schema<'TransferDraftRequest'>
    >({
      query: (body) => ({ method: 'POST', path: '/transfers/drafts', body }),
    }),
    getTransfer: build.query<Schema<'Transfer'>, string>({
      query: (id) => ({ path: `/transfers/${id}` }),
      providesTags: ['Transfer'],
    }),
  }),
});
