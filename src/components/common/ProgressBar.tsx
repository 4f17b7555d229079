import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. Values outside the range are clamped. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function clampProgress(progress: number): number {
  // A ratio of 0 / 0 is NaN.
  return Math.min(1, Math.max(0, progress || 0));
}

export function ProgressBar({
  progress,
  label,
  color = 'accent',
}: ProgressBarProps) {
  const percent = Math.round(clampProgress(progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
