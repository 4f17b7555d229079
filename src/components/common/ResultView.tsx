import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { type HapticEffect, useServices } from '../../services';
import { type ColorName, colors, getTint, radii, spacing } from '../../theme';
import { FittedText } from './AmountText';
import { AppText } from './AppText';
import { Confetti } from './Confetti';
import { Icon, type IconComponent } from './Icon';

export type ResultStatus = 'success' | 'pending' | 'failure' | 'neutral';

const STATUS_STYLES: Record<
  ResultStatus,
  { color: ColorName; icon: IconComponent; haptic?: HapticEffect }
> = {
  success: { color: 'positive', icon: Check, haptic: 'success' },
  pending: { color: 'warning', icon: Clock },
  failure: { color: 'danger', icon: X, haptic: 'error' },
  neutral: { color: 'textMuted', icon: Minus },
};

function StatusMark({
  status,
  icon,
}: {
  status: ResultStatus;
  icon?: IconComponent;
}) {
  const { color, icon: statusIcon } = STATUS_STYLES[status];
  const reduceMotion = useReduceMotion();
  const scale = useAnimatedValue(reduceMotion ? 1 : 0.6);

  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      friction: 6,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View
      style={[
        styles.halo,
        { backgroundColor: getTint(color), transform: [{ scale }] },
      ]}
    >
      <View style={[styles.mark, { backgroundColor: colors[color] }]}>
        <Icon
          icon={icon ?? statusIcon}
          size={46}
          color="textOnFill"
          strokeWidth={2.5}
        />
      </View>
    </Animated.View>
  );
}

export interface ResultViewProps {
  status: ResultStatus;
  /** A formatted amount. */
  amount?: string;
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Only for a completed payment. */
  confetti?: boolean;
  children?: ReactNode;
}

/** The outcome of an action. Each new status is announced and plays its haptic. */
export function ResultView({
  status,
  amount,
  title,
  description,
  icon,
  confetti,
  children,
}: ResultViewProps) {
  const { haptics } = useServices();
  const { haptic } = STATUS_STYLES[status];
  useAnnouncement([amount, title, description].filter(Boolean).join('. '));
  useEffect(() => {
    if (haptic) {
      haptics.trigger(haptic);
    }
  }, [haptic, haptics]);

  return (
    <View style={styles.result}>
      <StatusMark key={status} status={status} icon={icon} />
      <View style={styles.text}>
        {amount ? <FittedText text={amount} /> : null}
        <AppText
          role="heading"
          variant={amount ? 'section' : 'title'}
          align="center"
        >
          {title}
        </AppText>
        {description ? (
          <AppText color="textMuted" align="center">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
      {confetti && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter },
  halo: { alignSelf: 'center', padding: 14, borderRadius: radii.round },
  mark: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  text: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
