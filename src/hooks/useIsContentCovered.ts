import { createContext, useContext } from 'react';

export const ContentCoveredContext = createContext(false);

/**
 * Whether the lock screen or the code prompt covers the app. A native modal is
 * drawn above every React view, so it must hide itself while this is true.
 */
export function useIsContentCovered(): boolean {
  return useContext(ContentCoveredContext);
}
