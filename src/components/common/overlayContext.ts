import { createContext, useContext } from 'react';

import type { SheetContent } from './SheetFrame';
import type { Tone } from './tones';

export interface Overlay {
  /** Opens the sheet `id`, or replaces its content. */
  showSheet(id: string, content: SheetContent): void;
  hideSheet(id: string): void;
  showToast(message: string, tone?: Tone): void;
}

export const OverlayContext = createContext<Overlay | undefined>(undefined);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) {
    throw new Error('useOverlay requires an OverlayProvider ancestor');
  }
  return overlay;
}
