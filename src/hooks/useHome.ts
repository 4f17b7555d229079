import { useGetHomeQuery } from '../api/endpoints/account';
import { useAppSelector } from '../store/hooks';

/**
 * The account and its latest activity, from the persisted cache until the
 * server answers. `updatedAt` is when the server produced it, in RFC 3339.
 */
export function useHome() {
  const home = useAppSelector((state) => state.offlineCache.home);
  const { error, isFetching, refetch } = useGetHomeQuery();
  return { home, updatedAt: home?.serverTime, error, isFetching, refetch };
}
