import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Panel, Skeleton, SkeletonRows } from '../../common';
import { CHART_HEIGHT } from './CumulativeChart';

export function BudgetSkeleton() {
  return (
    <>
      <Panel padded style={styles.panel}>
        <Skeleton width="30%" height={14} />
        <Skeleton width="45%" height={30} />
        <Skeleton width="70%" height={14} />
        <Skeleton height={CHART_HEIGHT + 40} />
      </Panel>
      <SkeletonRows count={4} />
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.md } });
