import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors, spacing } from '../../theme';

const CONFETTI_COLORS = [
  colors.positive,
  colors.accent,
  colors.outgoing,
  colors.premium,
  colors.violet,
];

/** One burst over its parent. It is left out under Reduce Motion. */
export function Confetti() {
  const { width, height } = useWindowDimensions();
  const [hasEnded, setHasEnded] = useState(false);
  if (useReduceMotion() || hasEnded) {
    return null;
  }
  return (
    <View aria-hidden style={styles.layer}>
      {/* The cannon fires from the bottom of its parent and rises by the window's height. */}
      <View style={{ height }}>
        <ConfettiCannon
          count={60}
          origin={{ x: width / 2, y: 0 }}
          colors={CONFETTI_COLORS}
          fallSpeed={2400}
          fadeOut
          onAnimationEnd={() => setHasEnded(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.gutter,
    right: -spacing.gutter,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
