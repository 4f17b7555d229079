import { useTimedValue } from '../../../hooks/useCountdown';
import { calculateLockoutLeftMs } from '../../../security/lockPolicy';
import { useServices } from '../../../services';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { readCurrentTime } from '../../../store/lockThunks';

function useLockoutTimer(): () => number {
  const { clock } = useServices();
  const store = useAppStore();
  const lock = useAppSelector((state) => state.lock);
  return () =>
    calculateLockoutLeftMs(lock, readCurrentTime(clock, store.getState()));
}

export function useIsLockedOut(): boolean {
  const getLockoutLeftMs = useLockoutTimer();
  return useTimedValue(() => getLockoutLeftMs() > 0);
}

/** Returns the whole seconds until the lockout ends. The caller re-renders each second. */
export function useLockoutCountdown(): number {
  const getLockoutLeftMs = useLockoutTimer();
  return useTimedValue(() => Math.ceil(getLockoutLeftMs() / 1000));
}
