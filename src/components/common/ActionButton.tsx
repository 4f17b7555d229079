import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface ActionButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  busy?: boolean;
}

/** A round button with a caption. Several share a row equally. */
export function ActionButton({
  icon,
  label,
  onPress,
  color = 'accent',
  disabled = false,
  busy = false,
}: ActionButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View aria-hidden style={styles.circle}>
        {busy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon
            icon={icon}
            size={22}
            color={disabled ? 'textDisabled' : color}
          />
        )}
      </View>
      <AppText
        variant="secondary"
        align="center"
        color={disabled ? 'textDisabled' : 'textPrimary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
