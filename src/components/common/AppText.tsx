import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
} from '../../theme';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for amounts and countdowns. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
