import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The horizontal layout and press feedback that all rows of a panel share. */
export function Row({ children, onPress, style, ...touchableProps }: RowProps) {
  if (!onPress) {
    return <View style={[styles.row, style]}>{children}</View>;
  }
  return (
    <Touchable
      {...touchableProps}
      feedback="highlight"
      onPress={() => onPress()}
      style={[styles.row, touchableProps.disabled && styles.disabled, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.5 },
});
