import { useCallback } from 'react';

import type { Schema } from '../api/types';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/sessionThunks';

/** Returns a function that signs the user in. The navigator then replaces the signed-out screens. */
export function useStartSession() {
  const dispatch = useAppDispatch();
  return useCallback(
    (grant: Schema<'SessionGrant'>) => dispatch(startSession(grant)),
    [dispatch]
  );
}
