import { createContext, useContext } from 'react';

export const ReduceMotionContext = createContext(false);

/** Returns the system's Reduce Motion setting. `OverlayProvider` subscribes to it. */
export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
