import { useCallback } from 'react';

import { useServices } from '../services';
import { useAppStore } from '../store/hooks';

/** Returns a function that gives the server's current time, even if the device's clock is wrong. */
export function useServerNow(): () => Date {
  const { clock } = useServices();
  const store = useAppStore();
  return useCallback(
    () => new Date(clock.now() + store.getState().serverClock.offsetMs),
    [clock, store]
  );
}
