import { useCallback, useEffect, useRef } from 'react';

import { navigationRef } from '../../../navigation/navigationRef';
import { IDLE_LOCK_MS } from '../../../security/lockPolicy';
import { useServices } from '../../../services';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { appLocked } from '../../../store/lockSlice';

const IDLE_CHECK_INTERVAL_MS = 1_000;
/** A network time correction of this size does not count as a clock change. */
const CLOCK_TOLERANCE_MS = 2_000;

/**
 * Locks the app after the auto-lock time in the background, after the idle time,
 * and when the clock moves backwards. Returns the function that restarts the idle time.
 */
export function useAutoLock(): () => void {
  const { clock, lifecycle } = useServices();
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(({ lock }) => lock.status === 'unlocked');
  const autoLockMs = useAppSelector(({ lock }) => lock.autoLockSec * 1000);
  const lastActivityMsRef = useRef(0);

  const recordActivity = useCallback(() => {
    lastActivityMsRef.current = clock.now();
  }, [clock]);

  useEffect(() => {
    if (!isUnlocked) {
      return undefined;
    }
    let lastCheckMs = clock.now();
    let backgroundSinceMs: number | null = null;

    function lockIfDue() {
      const nowMs = clock.now();
      const hasClockMovedBack = nowMs < lastCheckMs - CLOCK_TOLERANCE_MS;
      const isIdle = nowMs - lastActivityMsRef.current >= IDLE_LOCK_MS;
      const hasBackgroundTimedOut =
        backgroundSinceMs !== null && nowMs - backgroundSinceMs >= autoLockMs;
      lastCheckMs = nowMs;
      if (hasClockMovedBack || isIdle || hasBackgroundTimedOut) {
        dispatch(appLocked());
      }
    }

    recordActivity();
    const timer = setInterval(lockIfDue, IDLE_CHECK_INTERVAL_MS);
    // A screen reader activates controls without touches, so navigation counts as activity too.
    const stopNavigationListener = navigationRef.addListener(
      'state',
      recordActivity
    );
    // Only `background` starts the auto-lock time: system prompts make the app `inactive`.
    const stopLifecycleListener = lifecycle.subscribe((status) => {
      if (status === 'background') {
        backgroundSinceMs ??= clock.now();
      }
      lockIfDue();
      if (status === 'active') {
        backgroundSinceMs = null;
      }
    });
    return () => {
      clearInterval(timer);
      stopNavigationListener();
      stopLifecycleListener();
    };
  }, [autoLockMs, clock, dispatch, isUnlocked, lifecycle, recordActivity]);

  return recordActivity;
}
