import { useEffect } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useSavedAttempt } from './hooks/useSavedAttempt';

const ATTEMPT_ROUTE_NAMES = ['DebitCard', 'TopUpResult'];

/** Shows the outcome of a top-up that a restart interrupted. */
export function TopUpWatcher() {
  const savedAttempt = useSavedAttempt();

  useEffect(() => {
    savedAttempt.load().then((attempt) => {
      const isOpen = navigationRef
        .getRootState()
        ?.routes.some(({ name }) => ATTEMPT_ROUTE_NAMES.includes(name));
      if (attempt && !isOpen) {
        navigationRef.navigate('TopUpResult', attempt);
      }
    });
  }, [savedAttempt]);

  return null;
}
