import { useTimedValue } from '../../../hooks/useCountdown';
import { isLockedOut } from '../../../security/lockPolicy';
import { useServices } from '../../../services';
import { useAppSelector } from '../../../store/hooks';

export function useIsLockedOut(): boolean {
  const { clock } = useServices();
  const lock = useAppSelector((state) => state.lock);
  return useTimedValue(() => isLockedOut(lock, clock.now()));
}
