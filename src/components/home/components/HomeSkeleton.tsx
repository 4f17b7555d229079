import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../../theme';
import { Skeleton, SkeletonRows } from '../../common';

export function HomeSkeleton() {
  return (
    <>
      <Skeleton height={160} radius={radii.panel} />
      <View style={styles.actions}>
        {['topUp', 'send', 'cards'].map((action) => (
          <Skeleton
            key={action}
            height={sizes.control}
            radius={radii.control}
            style={styles.action}
          />
        ))}
      </View>
      <Skeleton width={150} height={20} style={styles.heading} />
      <Skeleton height={136} radius={radii.panel} />
      <Skeleton width={80} height={20} style={styles.heading} />
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
  heading: { marginTop: spacing.sm },
});
