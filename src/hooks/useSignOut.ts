import { useCallback } from 'react';

import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/sessionThunks';

/** Returns a function that ends the session and erases the user's data from the device. It works offline. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(signOut('requested')), [dispatch]);
}
