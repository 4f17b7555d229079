import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../theme';

interface PanelProps extends ViewProps {
  /** For free content. Rows bring their own padding. */
  padded?: boolean;
}

export function Panel({ padded, style, ...viewProps }: PanelProps) {
  return (
    <View
      {...viewProps}
      style={[styles.panel, padded && styles.padded, style]}
    />
  );
}

/** A line between two rows of a panel. */
export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: spacing.lg, paddingHorizontal: spacing.lg },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
});
