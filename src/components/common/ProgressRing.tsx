import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, colors } from '../../theme';
import { clampProgress } from './ProgressBar';

const STROKE_WIDTH = 5;

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  size?: number;
  color?: ColorName;
  children?: ReactNode;
}

/** Decorative: state the remaining time or share in text beside it. */
export function ProgressRing({
  progress,
  size = 114,
  color = 'accent',
  children,
}: ProgressRingProps) {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceRaised} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - clampProgress(progress))}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', alignSelf: 'center', justifyContent: 'center' },
  drawing: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
