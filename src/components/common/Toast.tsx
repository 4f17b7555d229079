import { useEffect } from 'react';
import {
  AccessibilityInfo,
  Animated,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services';
import { colors, durationsMs, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Tone, TONE_STYLES } from './tones';

const BASE_DISPLAY_MS = 1800;
const DISPLAY_MS_PER_CHARACTER = 50;

export interface ToastContent {
  message: string;
  tone: Tone;
}

interface ToastProps {
  content: ToastContent;
  onExited: () => void;
}

export function Toast({ content, onExited }: ToastProps) {
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedValue(0);
  const { haptics } = useServices();
  const { color, icon } = TONE_STYLES[content.tone];

  useEffect(() => {
    const { haptic } = TONE_STYLES[content.tone];
    if (haptic) {
      haptics.trigger(haptic);
    }
  }, [content, haptics]);

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: durationsMs.short,
        useNativeDriver: true,
      });
    AccessibilityInfo.announceForAccessibility(content.message);
    fadeTo(1).start();
    const timer = setTimeout(
      () => fadeTo(0).start(({ finished }) => finished && onExited()),
      BASE_DISPLAY_MS + content.message.length * DISPLAY_MS_PER_CHARACTER
    );
    return () => clearTimeout(timer);
  }, [content, opacity, onExited]);

  return (
    <Animated.View
      style={[styles.layer, { top: insets.top + spacing.xs, opacity }]}
    >
      <View accessible role="alert" style={styles.toast}>
        <Icon icon={icon} color={color} />
        <AppText variant="secondaryStrong" style={styles.message}>
          {content.message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flexShrink: 1 },
});
