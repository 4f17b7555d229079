import { type TextStyle, useWindowDimensions } from 'react-native';

import { spacing, type TextVariant, typography } from '../theme';

/** The width of a bold tabular digit, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

/**
 * Returns the size of `variant`, reduced until `text` fits on one line of the screen.
 * The result includes the system's font scale, so set `allowFontScaling` to false.
 */
export function useFittedTextStyle(
  text: string,
  variant: TextVariant
): TextStyle & { fontSize: number } {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * (spacing.gutter + spacing.md);
  const fontSize = Math.min(
    typography[variant].fontSize * fontScale,
    availableWidth / (text.length * CHARACTER_WIDTH_RATIO)
  );
  return { fontSize, lineHeight: Math.round(fontSize * 1.2) };
}
