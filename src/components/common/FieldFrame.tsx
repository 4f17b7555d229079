import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Replaces the hint. */
  error?: string;
  hint?: string;
}

/** The label above a control and the hint or error below it. The control carries the accessible name. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      {!hideLabel && (
        <AppText aria-hidden variant="secondary" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the style of a field's box in the given state. */
export function getFieldBoxStyle(
  isFocused: boolean,
  error: string | undefined
) {
  return [
    styles.box,
    isFocused && styles.focusedBox,
    error ? styles.invalidBox : undefined,
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
});
