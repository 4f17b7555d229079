import { useGetCurrentUserQuery } from '../api/endpoints/account';
import { useAppSelector } from '../store/hooks';

/** The signed-in user, from the persisted cache until the server answers. */
export function useCurrentUser() {
  const isSignedIn = useAppSelector((state) => state.session.isSignedIn);
  const user = useAppSelector((state) => state.offlineCache.user);
  const { error, isFetching, refetch } = useGetCurrentUserQuery(undefined, {
    skip: !isSignedIn,
  });
  return { user, error, isFetching, refetch };
}
