import { api } from '../api';
import type { Schema } from '../types';

export const { useListStatementsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listStatements: build.query<Schema<'StatementList'>, void>({
      query: () => ({ path: '/statements' }),
      providesTags: ['Statement'],
    }),
  }),
});
