import { api } from '../api';
import type { Schema } from '../types';

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLimits: build.query<Schema<'Limits'>, void>({
      query: () => ({ path: '/limits' }),
      providesTags: ['Account'],
    }),
    changeLanguage: build.mutation<void, Schema<'LanguageChange'>>({
      query: (body) => ({ method: 'PUT', path: '/me/language', body }),
      invalidatesTags: ['User'],
    }),
  }),
});

export const { useGetLimitsQuery, useChangeLanguageMutation } = settingsApi;
