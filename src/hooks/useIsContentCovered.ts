import { createContext, useContext } from 'react';

export const ContentCoveredContext = createContext(false);

/** Whether the lock screen or the code prompt covers the app. */
export function useIsContentCovered(): boolean {
  return useContext(ContentCoveredContext);
}
