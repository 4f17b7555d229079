import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../theme';
import { Skeleton, SkeletonRows } from '../../common';

const CARD_HEIGHT = 220;
const ACTION_SIZE = 54;

export function CardsSkeleton() {
  return (
    <>
      <Skeleton height={CARD_HEIGHT} radius={radii.panel} />
      <View style={styles.actions}>
        {[0, 1, 2].map((index) => (
          <Skeleton
            key={index}
            width={ACTION_SIZE}
            height={ACTION_SIZE}
            radius={radii.round}
          />
        ))}
      </View>
      <SkeletonRows count={3} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: spacing.lg,
  },
});
