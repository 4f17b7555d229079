import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';

import { useIsContentCovered } from '../../../hooks/useIsContentCovered';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { type ColorName, colors, durationsMs } from '../../../theme';
import { AppText } from '../../common';
import { calculateArcs } from '../spendingSegments';

const SIZE = 104;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
/** The round caps take 15° of each gap. */
const GAP_DEG = 20;
const MAX_FULL_SIZE_LABEL_LENGTH = 7;

/** A full circle, clockwise from the top. Each segment draws a part of it. */
const CIRCLE_PATH = `M${SIZE / 2} ${SIZE / 2 - RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

interface SpendingRingProps {
  segments: { amountMinor: number; color: ColorName }[];
  label: string;
}

function useGrowthStyle() {
  const reduceMotion = useReduceMotion();
  const isCovered = useIsContentCovered();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    // At launch, Home mounts under the lock screen.
    if (isCovered) {
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: reduceMotion ? 0 : durationsMs.long,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isCovered, progress, reduceMotion]);

  return {
    opacity: progress,
    transform: [
      {
        scale: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [0.7, 1],
        }),
      },
      {
        rotate: progress.interpolate({
          inputRange: [0, 1],
          outputRange: ['-90deg', '0deg'],
        }),
      },
    ],
  };
}

export function SpendingRing({ segments, label }: SpendingRingProps) {
  const growthStyle = useGrowthStyle();
  return (
    <View style={styles.ring}>
      <Animated.View style={[styles.drawing, growthStyle]}>
        <Canvas style={styles.canvas}>
          {calculateArcs(segments, GAP_DEG).map(
            ({ color, startDeg, sweepDeg }, index) => (
              <Path
                key={index}
                path={CIRCLE_PATH}
                start={startDeg / 360}
                end={(startDeg + sweepDeg) / 360}
                style="stroke"
                strokeWidth={STROKE_WIDTH}
                strokeCap="round"
                color={colors[color]}
              />
            )
          )}
        </Canvas>
      </Animated.View>
      <AppText
        variant={
          label.length > MAX_FULL_SIZE_LABEL_LENGTH
            ? 'secondaryStrong'
            : 'bodyStrong'
        }
        tabular
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  drawing: { position: 'absolute' },
  canvas: { width: SIZE, height: SIZE },
});
