import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

interface PhoneSafeAreaProps {
  children: ReactNode;
}

const NOTCHED_MIN_HEIGHT = 780;
const NOTCHED_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const CLASSIC_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the safe-area insets that a phone of the window's size has. */
export function PhoneSafeArea({ children }: PhoneSafeAreaProps) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= NOTCHED_MIN_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
