import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, COMPACT_WINDOW_HEIGHT, spacing } from '../../theme';
import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconBadge } from './IconBadge';

interface HeroProps {
  icon?: IconComponent;
  color?: ColorName;
  /** Replaces the icon badge. */
  graphic?: ReactNode;
  title: string;
  description?: string;
}

/** The centred opening of a screen that explains one thing. */
export function Hero({ icon, color, graphic, title, description }: HeroProps) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      {graphic ??
        (icon && (
          <IconBadge icon={icon} color={color} size={isCompact ? 64 : 88} />
        ))}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'subtitle' : 'title'}
          align="center"
        >
          {title}
        </AppText>
        {description ? (
          <AppText color="textMuted" align="center">
            {description}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  compactHero: { gap: spacing.md, paddingVertical: spacing.xs },
  text: { alignSelf: 'stretch', gap: spacing.sm },
});
