import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, colors } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
