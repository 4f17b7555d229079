import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

/** These colours keep a contrast of 4.5 on a panel only with a fainter tint. */
const FAINT_TINT_COLORS: ColorName[] = ['danger', 'textMuted'];

interface PillProps {
  label: string;
  color?: ColorName;
  icon?: IconComponent;
}

/** A short status. */
export function Pill({ label, color = 'accent', icon }: PillProps) {
  const backgroundColor = getTint(
    color,
    FAINT_TINT_COLORS.includes(color) ? 0.08 : undefined
  );
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={15} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
