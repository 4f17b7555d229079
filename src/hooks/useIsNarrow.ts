import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_WIDTH } from '../theme';

/** Whether a small screen or a large font leaves too little width for a side-by-side layout. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WINDOW_WIDTH;
}
