import { useEffect, useEffectEvent } from 'react';

import type { LiveEvent } from '../api/liveEvents';
import { useStoreDependencies } from '../store/hooks';

/** Calls `handler` for each WebSocket event of `type`. Queries need no handler: events invalidate their tags. */
export function useLiveEvent(
  type: LiveEvent['type'],
  handler: (event: LiveEvent) => void
): void {
  const { liveEventListeners } = useStoreDependencies();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    function filterEvent(event: LiveEvent) {
      if (event.type === type) {
        handleEvent(event);
      }
    }
    liveEventListeners.add(filterEvent);
    return () => {
      liveEventListeners.delete(filterEvent);
    };
  }, [liveEventListeners, type]);
}
