import { useEffect } from 'react';

import { useAppStatus } from '../hooks/useAppStatus';
import { useIsOffline } from '../hooks/useIsOffline';
import { useAppDispatch } from './hooks';
import { sendPendingSignOut } from './sessionThunks';

/** Retries a failed sign-out request on each start, reconnection and return to the foreground. */
export function PendingSignOutWatcher() {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isInBackground = useAppStatus() === 'background';

  useEffect(() => {
    if (!isOffline && !isInBackground) {
      dispatch(sendPendingSignOut());
    }
  }, [dispatch, isInBackground, isOffline]);

  return null;
}
