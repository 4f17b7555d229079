import type { ApiClient } from '../api/client';
import { useStoreDependencies } from '../store/hooks';

/** The plain client, for requests whose body or response must stay out of Redux. */
export function useApiClient(): ApiClient {
  return useStoreDependencies().client;
}
