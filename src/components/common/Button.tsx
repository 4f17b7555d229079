import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface Palette {
  fill: ColorName;
  text: ColorName;
}

const PALETTES = {
  primary: { fill: 'accent', text: 'textOnFill' },
  positive: { fill: 'positive', text: 'textOnFill' },
  outgoing: { fill: 'outgoing', text: 'textOnFill' },
  premium: { fill: 'premium', text: 'textOnFill' },
  secondary: { fill: 'surfaceRaised', text: 'textPrimary' },
  danger: { fill: 'surfaceRaised', text: 'danger' },
  text: { fill: 'transparent', text: 'accent' },
} satisfies Record<string, Palette>;

type ButtonVariant = keyof typeof PALETTES;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

function getPalette(variant: ButtonVariant, isDisabled: boolean): Palette {
  if (!isDisabled) {
    return PALETTES[variant];
  }
  return {
    fill: variant === 'text' ? 'transparent' : 'surface',
    text: 'textDisabled',
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  compact = false,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { fill, text } = getPalette(variant, disabled && !busy);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={accessibilityHint}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        (compact || variant === 'text') && styles.compact,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[text]} />
        </View>
      ) : (
        icon && <Icon icon={icon} color={text} />
      )}
      <AppText
        variant="bodyStrong"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
