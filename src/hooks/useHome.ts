import { useGetHomeQuery } from '../api/endpoints/account';
import { useAppSelector } from '../store/hooks';

/** The account and its latest activity, from the persisted cache until the server answers. */
export function useHome() {
  const home = useAppSelector((state) => state.offlineCache.home);
  const { error, isFetching, refetch } = useGetHomeQuery();
  return { home, error, isFetching, refetch };
}
