import { api } from '../api';
import type { Schema } from '../types';

/** `POST /top-ups` carries card data, so it is sent with the plain client and has no endpoint here. */
export const topUpApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTopUp: build.query<Schema<'TopUp'>, string>({
      query: (idempotencyKey) => ({ path: `/top-ups/${idempotencyKey}` }),
      providesTags: ['Account'],
    }),
  }),
});
