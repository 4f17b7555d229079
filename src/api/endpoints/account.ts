import { api } from '../api';
import type { Schema } from '../types';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentUser: build.query<Schema<'Me'>, void>({
      query: () => ({ path: '/me' }),
      providesTags: ['User'],
    }),
    getHome: build.query<Schema<'Home'>, void>({
      query: () => ({ path: '/home' }),
      providesTags: ['Account', 'Transaction'],
    }),
    getServiceInfo: build.query<Schema<'ServiceInfo'>, void>({
      query: () => ({ path: '/service-info' }),
    }),
  }),
});

export const {
  useGetCurrentUserQuery,
  useGetHomeQuery,
  useGetServiceInfoQuery,
} = accountApi;
