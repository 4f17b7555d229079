import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton } from './Skeleton';

/** The loading state of a `Hero`. */
export function HeroSkeleton() {
  return (
    <View style={styles.hero}>
      <Skeleton width={88} height={88} radius={radii.round} />
      <Skeleton width={240} height={60} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
});
