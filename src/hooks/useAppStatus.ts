import { useSyncExternalStore } from 'react';

import { type AppStatus, useServices } from '../services';

export function useAppStatus(): AppStatus {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getStatus);
}
