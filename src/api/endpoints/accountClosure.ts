import { api } from '../api';
import type { Schema } from '../types';

export const { useGetClosureQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getClosure: build.query<Schema<'Closure'>, void>({
      query: () => ({ path: '/closure' }),
      providesTags: ['Closure'],
    }),
  }),
});
