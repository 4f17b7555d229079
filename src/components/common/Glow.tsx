import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, colors } from '../../theme';

const ORIGINS = {
  top: { cx: 50, cy: 0, r: 70 },
  topRight: { cx: 100, cy: 0, r: 75 },
  center: { cx: 50, cy: 50, r: 50 },
};

interface GlowProps {
  color: ColorName;
  origin?: keyof typeof ORIGINS;
  opacity?: number;
}

/** A radial light that fills its parent. Render it as the first child. */
export function Glow({ color, origin = 'top', opacity = 0.2 }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            {...ORIGINS[origin]}
          >
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
