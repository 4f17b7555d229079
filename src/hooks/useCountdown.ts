import { useSyncExternalStore } from 'react';

import { useServerNow } from './useServerNow';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `getValue()`, and re-renders the caller when the passing of time changes it. */
export function useTimedValue<Value extends number | boolean>(
  getValue: () => Value
): Value {
  return useSyncExternalStore(subscribeToTicks, getValue);
}

function calculateSecondsLeft(deadlineMs: number, nowMs: number) {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}

/**
 * Returns the whole seconds until `deadline` (RFC 3339) on the server's clock,
 * or 0 without one. The caller re-renders each second, so keep it small.
 */
export function useCountdown(deadline: string | undefined): number {
  const getServerNow = useServerNow();
  return useTimedValue(() =>
    deadline === undefined
      ? 0
      : calculateSecondsLeft(Date.parse(deadline), getServerNow().getTime())
  );
}

/** Whether `deadline` (RFC 3339) has passed on the server's clock. The caller re-renders once, when it does. */
export function useHasExpired(deadline: string | undefined): boolean {
  const getServerNow = useServerNow();
  return useTimedValue(
    () =>
      deadline !== undefined && getServerNow().getTime() >= Date.parse(deadline)
  );
}
