import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useServices } from '../../services';
import { colors, radii, spacing } from '../../theme';

const SHAKE_OFFSETS = [-12, 12, -8, 8, -4, 0];
const SHAKE_STEP_MS = 55;

interface CodeDotsProps {
  filledCount: number;
  length?: number;
  /** Each increase shakes the dots and plays the error haptic. */
  shakeCount?: number;
}

export function CodeDots({
  filledCount,
  length = 6,
  shakeCount = 0,
}: CodeDotsProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const reduceMotion = useReduceMotion();
  const translateX = useAnimatedValue(0);
  const previousShakeCount = useRef(shakeCount);

  useEffect(() => {
    const hasIncreased = shakeCount > previousShakeCount.current;
    previousShakeCount.current = shakeCount;
    if (!hasIncreased) {
      return;
    }
    haptics.trigger('error');
    if (!reduceMotion) {
      Animated.sequence(
        SHAKE_OFFSETS.map((toValue) =>
          Animated.timing(translateX, {
            toValue,
            duration: SHAKE_STEP_MS,
            useNativeDriver: true,
          })
        )
      ).start();
    }
  }, [shakeCount, haptics, reduceMotion, translateX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('common.codeProgress', { filledCount, length })}
      style={[styles.dots, { transform: [{ translateX }] }]}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < filledCount && styles.filledDot]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.lg },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  filledDot: { backgroundColor: colors.accent },
});
