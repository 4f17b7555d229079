import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  useAnimatedValue,
  View,
  type ViewStyle,
} from 'react-native';

import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors, durationsMs, radii, spacing } from '../../theme';
import { BADGE_SIZE } from './IconBadge';
import { Panel } from './Panel';
import { Row } from './Row';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder with the size of the content that is loading. */
export function Skeleton({
  width = '100%',
  height,
  radius = radii.segment,
  style,
}: SkeletonProps) {
  const reduceMotion = useReduceMotion();
  const opacity = useAnimatedValue(1);

  useEffect(() => {
    if (reduceMotion) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: durationsMs.long,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.5), fadeTo(1)])
    );
    animation.start();
    return () => animation.stop();
  }, [opacity, reduceMotion]);

  return (
    <Animated.View
      style={[
        styles.skeleton,
        { width, height, borderRadius: radius, opacity },
        style,
      ]}
    />
  );
}

/** A panel of loading list rows. Screen readers read it as "Loading". */
export function SkeletonRows({ count = 3 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Panel accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index}>
          <Skeleton
            width={BADGE_SIZE}
            height={BADGE_SIZE}
            radius={radii.round}
          />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={14} />
            <Skeleton width="40%" height={12} />
          </View>
          <Skeleton width={56} height={14} />
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  skeleton: { backgroundColor: colors.pressedOverlay },
  lines: { flex: 1, gap: spacing.sm },
});
