import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconComponent;
  color?: ColorName;
  title?: string;
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconBadge icon={icon} color={color} size={64} />
      <View style={styles.text}>
        {title ? (
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
        ) : null}
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {action && (
        <Button {...action} variant="secondary" compact style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  action: { paddingHorizontal: spacing.xl },
});
