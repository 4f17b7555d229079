import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from './client';
import { type ApiError, convertToApiError } from './errors';
import type { ApiRequest } from './types';

export const TAG_TYPES = [
  'User',
  'Account',
  'Transaction',
  'Transfer',
  'Beneficiary',
  'Card',
  'Challenge',
  'Plan',
  'Referral',
  'Budget',
  'Statement',
  'Device',
  'NotificationPreferences',
  'Closure',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { extra }
) => {
  const { client } = extra as { client: ApiClient };
  try {
    // RTK Query refuses undefined data, which a 204 can produce.
    return { data: (await client.send<unknown>(request)) ?? null };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

/** The server-state cache. Each feature adds its endpoints in src/api/endpoints. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: TAG_TYPES,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
