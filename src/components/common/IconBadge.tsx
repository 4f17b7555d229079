import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii } from '../../theme';
import { Icon, type IconComponent } from './Icon';

export const BADGE_SIZE = 44;

interface BadgeProps {
  color: ColorName;
  size: number;
  children: ReactNode;
}

/** A decorative tinted circle. */
export function Badge({ color, size, children }: BadgeProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: getTint(color) },
      ]}
    >
      {children}
    </View>
  );
}

interface IconBadgeProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function IconBadge({
  icon,
  color = 'accent',
  size = BADGE_SIZE,
}: IconBadgeProps) {
  return (
    <Badge color={color} size={size}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.47)} />
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
